/**
 * Runs in the browser. The six code boxes mirror one real input, so that paste, one-time-code
 * autofill and screen readers treat the code as a single field.
 */
export const PAGE_SCRIPT = `
function preventDoubleSubmit(form) {
  form.addEventListener('submit', (event) => {
    if (form.ariaBusy === 'true') event.preventDefault();
    form.ariaBusy = 'true';
  });
  addEventListener('pageshow', () => (form.ariaBusy = 'false'));
}

function bindCodeBoxes(input, boxes) {
  function updateBoxes() {
    input.value = input.value.replace(/[^0-9]/g, '').slice(0, boxes.length);
    const currentIndex = Math.min(input.value.length, boxes.length - 1);
    boxes.forEach((box, index) => {
      box.textContent = input.value[index] ?? '';
      box.classList.toggle('current', index === currentIndex);
    });
  }
  input.addEventListener('input', () => {
    input.ariaInvalid = 'false';
    updateBoxes();
    const isComplete = input.value.length === boxes.length;
    if (isComplete && input.dataset.autoSubmit === 'true') input.form.requestSubmit();
  });
  updateBoxes();
}

function startResendCountdown(button) {
  const label = button.textContent.trim();
  const deadline = Date.now() + button.dataset.delaySeconds * 1000;
  function updateButton() {
    const secondsLeft = Math.ceil((deadline - Date.now()) / 1000);
    button.disabled = secondsLeft > 0;
    button.textContent = button.disabled ? 'Resend in ' + secondsLeft + 's' : label;
    if (button.disabled) setTimeout(updateButton, 1000);
  }
  updateButton();
}

for (const form of document.forms) preventDoubleSubmit(form);
const codeInput = document.querySelector('#code');
if (codeInput) {
  bindCodeBoxes(codeInput, document.querySelectorAll('.boxes span'));
  startResendCountdown(document.querySelector('#resend'));
}
`;
