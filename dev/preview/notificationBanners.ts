// Draws delivered notifications above the app, outside its React tree.
import type { ScheduledNotification } from '@/services/Notifier';

const BANNER_CLASS = 'notification-banner';

const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 1; display: flex;
  max-width: 420px; margin: auto; border-radius: 18px; background: #2C2C2E;
  box-shadow: 0 6px 20px rgba(0, 0, 0, 0.3);`;

const BUTTON_STYLE = `
  padding: 14px 16px; border: 0; background: none; color: white; cursor: pointer;
  font: 15px/1.4 system-ui; text-align: left; white-space: pre-line;`;

export function showNotificationBanner(
  { title, message }: ScheduledNotification,
  onTap: () => void,
): void {
  const openButton = createButton(`${title}\n${message}`);
  openButton.style.flex = '1';
  openButton.addEventListener('click', onTap);

  const dismissButton = createButton('×');
  dismissButton.ariaLabel = 'Dismiss notification';

  const banner = document.createElement('div');
  banner.className = BANNER_CLASS;
  banner.role = 'alert';
  banner.ariaLabel = 'Notification';
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => banner.remove());
  banner.append(openButton, dismissButton);
  document.body.append(banner);
}

export function removeNotificationBanners(): void {
  document.querySelectorAll(`.${BANNER_CLASS}`).forEach((banner) => banner.remove());
}

function createButton(text: string): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = text;
  button.style.cssText = BUTTON_STYLE;
  return button;
}
