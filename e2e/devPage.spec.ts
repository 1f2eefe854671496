import type { FrameLocator, Page } from '@playwright/test';
import { expect, test } from './support';

// The seed has fixed emails, so each test needs a database of its own.
test.use({ serverSettings: {}, viewport: { width: 1440, height: 860 } });

test.beforeEach(async ({ devTools, page }) => {
  await devTools.startSeedBuilding();
  await page.goto('/');
});

function getDevice(page: Page, title: string): FrameLocator {
  return page.getByTitle(title, { exact: true }).contentFrame();
}

async function expectMovingVideo(phone: FrameLocator) {
  const countFrames = () =>
    phone
      .locator('video')
      .evaluate(
        (video: HTMLVideoElement) =>
          video.getVideoPlaybackQuality().totalVideoFrames,
      );
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + 3);
}

test('a visitor calls, and a resident sees them, answers and opens the door', async ({
  doors,
  page,
}) => {
  const kiosk = getDevice(page, 'Kiosk');
  const phone = getDevice(page, 'Maya Chen');
  const secondPhone = getDevice(page, 'Daniel Chen');
  const doorStatus = page
    .getByRole('region', { name: 'Door' })
    .getByRole('status');

  await test.step('sign in with the code from the inbox', async () => {
    await phone.getByRole('textbox').fill('maya@example.com');
    await phone.getByRole('button', { name: 'Send code' }).click();
    const code = await page.getByRole('code').innerText();
    await expect(phone.getByText('Check your email')).toBeVisible();
    await phone.getByRole('textbox').fill(code);
    await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  await test.step('both phones show the visitor while they ring', async () => {
    await kiosk.getByRole('button', { name: 'Call a resident' }).click();
    await kiosk.getByRole('searchbox').fill('chen');
    await kiosk.getByRole('button', { name: 'M. Chen' }).click();
    await expectMovingVideo(phone);
    await expectMovingVideo(secondPhone);
  });

  await test.step('an answer stops the other phone', async () => {
    await phone.getByRole('button', { name: 'Answer', exact: true }).click();
    await expect(
      secondPhone.getByRole('button', { name: 'Decline' }),
    ).toBeHidden();
  });

  await test.step('Unlock opens the door for 5 seconds', async () => {
    await phone
      .getByRole('dialog')
      .getByRole('button', { name: 'Unlock' })
      .click();
    await expect(doorStatus).toContainText('Unlocked');
    await expect(doorStatus).toContainText('Locked');
    const [door] = await doors.listDoors();
    expect(door.pulseCount).toBe(1);
    expect(Math.round(door.lastPulseMs / 1000)).toBeGreaterThanOrEqual(5);
  });
});

test("the manager's phone is one click away", async ({ page }) => {
  await page.getByRole('button', { name: 'Manager' }).click();

  await expect(
    getDevice(page, 'Nadia Haddad').getByText('Manage building'),
  ).toBeVisible();
});
