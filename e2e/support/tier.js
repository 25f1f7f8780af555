/** Makes the signed-in user a subscriber: by a test purchase, or locally where no server runs. */
export const becomePaid = (page) =>
  page.evaluate(() => {
    const { billing, cloud } = globalThis.diaryServices;
    return cloud.isOn ? billing.purchase("yearly") : billing.setTier("paid");
  });
