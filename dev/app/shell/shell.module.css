.page {
  display: flex;
  flex: 1;
  justify-content: safe center;
  align-items: safe center;
  gap: clamp(20px, 2.4vw, 48px);
  padding: 20px 16px;
  overflow: auto;
  color: var(--ink);
  font-family: Inter-Medium, system-ui, sans-serif;
  background:
    radial-gradient(60% 80% at 35% 110%, var(--accent-line), transparent),
    radial-gradient(50% 60% at 0% 0%, var(--accent-tint), transparent), light-dark(#f1f0f4, #0a0b14);
  --column-height: clamp(600px, 100vh - 40px, 864px);
}

.phone {
  position: relative;
  box-sizing: border-box;
  display: flex;
  flex: none;
  width: 410px;
  height: var(--column-height);
  padding: 10px;
  border-radius: 52px;
  background: #000;
  box-shadow:
    0 0 0 1px #2a2a2e,
    0 0 0 3px #6b6c73,
    0 30px 60px -20px rgb(12 18 54 / 45%);
}

/* The volume and power buttons. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  width: 4px;
  border-radius: 2px;
  color: #6b6c73;
  background: currentColor;
}

.phone::before {
  top: 160px;
  left: -6px;
  height: 56px;
  box-shadow: 0 70px;
}

.phone::after {
  top: 190px;
  right: -6px;
  height: 92px;
}

.screen,
.unframed,
.app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.screen {
  border-radius: 42px;
  contain: strict;
}

.app {
  border-radius: 18px 18px 42px 42px;
  overflow: clip;
}

.statusBar {
  position: relative;
  display: grid;
  flex: none;
  grid-template-columns: 1fr 112px 1fr;
  place-items: center;
  height: 48px;
  font-family: Inter-SemiBold, system-ui, sans-serif;
  font-size: 16px;
}

.cameraCutout {
  width: 100%;
  height: 30px;
  border-radius: 15px;
  background: radial-gradient(circle at 86% 50%, #141a33 4px, #000 6px);
}

.statusIcons {
  display: flex;
  align-items: center;
  gap: 5px;
}
