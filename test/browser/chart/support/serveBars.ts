/** Answers the app's requests for bars from `history()`, which may wait. */
export function serveBars(phone, history, pageSize = 1000) {
  return phone.page.route('**/bars?*', async route => {
    const before = new URL(route.request().url()).searchParams.get('before');
    const bars = await history(before);
    await route.fulfill({
      json: bars.filter(bar => !before || bar.date < before).slice(-pageSize),
    });
  });
}
