export function startWidgetPublishing(): void {}
