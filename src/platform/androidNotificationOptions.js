export const ANDROID_NOTIFICATION_OPTIONS = {
  smallIcon: 'ic_notification',
  // Without a press action, tapping a notification does not open the app.
  pressAction: { id: 'default' },
  onlyAlertOnce: true,
};

/** notifee renders a title or body as HTML on Android, and charger names come from the feed. */
export function escapeHtml(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}
