import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Creation } from '@/domain/records';

import { API_URL } from './support/environment';
import { expect, getButton, test } from './support/fixtures';
import { createTestAccount, type TestAccount } from './support/testAccount';

// No test changes this data, so each worker arranges it once.
let account: TestAccount;
let story: Creation;
let sharePath: string;

test.use({ baseURL: API_URL, contextOptions: { reducedMotion: 'reduce' } });

test.beforeAll(async () => {
    account = await createTestAccount();
    await account.purchaseTier('standard');
    const profile = await account.createProfile();
    await account.createProfile({ name: 'Zoë' });
    const { id } = await account.createApprovedCreation(profile.id);
    story = await account.waitForCreation(id, ({ pages }) => pages.every(({ audioKey }) => audioKey));
    const share = await account.createShare(id);
    sharePath = `/s/${share.token}`;
});

function getStoryPage(page: Page, pageNumber: number) {
    return page.getByRole('region', { name: `Page ${pageNumber} of` });
}

async function listAxeViolations(page: Page, paths: string[]) {
    const descriptions: string[] = [];
    for (const path of paths) {
        await page.goto(path);
        const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
        descriptions.push(...violations.map(({ id, nodes }) => `${path}: ${id} at ${nodes[0]?.html}`));
    }
    return descriptions;
}

for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`in ${colorScheme} mode`, () => {
        test.use({ colorScheme });

        test('the public pages and the share page have no axe violations', async ({ page }) => {
            const paths = [
                '/',
                '/sign-in',
                '/register',
                '/password-reset',
                '/delete-account',
                '/privacy',
                '/terms',
                sharePath,
                '/s/revoked',
            ];

            expect(await listAxeViolations(page, paths)).toEqual([]);
        });

        test('the library pages have no axe violations', async ({ page }) => {
            await page.goto('/sign-in');
            await page.getByLabel('Email').fill(account.email);
            await page.getByLabel('Password').fill(account.password);
            await getButton(page, 'Sign in').click();
            await page.waitForURL('/library');
            const paths = ['/library', `/library/${story.id}`, `/library/${story.id}/edit`];

            expect(await listAxeViolations(page, paths)).toEqual([]);
        });
    });
}

test.describe('the share page', () => {
    test.beforeEach(({ page }) => page.goto(sharePath));

    test('turns pages with the arrow keys', async ({ page }) => {
        await page.keyboard.press('ArrowRight');
        await page.keyboard.press('ArrowRight');
        await page.keyboard.press('ArrowLeft');

        await expect(page.getByRole('region')).toHaveAccessibleName(/^Page 2 of/);
    });

    test('turns pages with Next and Back', async ({ page }) => {
        await getButton(page, 'Next').press('Enter');
        await getButton(page, 'Next').tap();
        await getButton(page, 'Back').tap();

        await expect(getStoryPage(page, 2)).toBeVisible();
    });

    test('turns the page with a swipe', async ({ page }) => {
        const session = await page.context().newCDPSession(page);

        await session.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints: [{ x: 320, y: 300 }],
        });
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: [{ x: 80, y: 300 }],
        });
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

        await expect(getStoryPage(page, 2)).toBeVisible();
    });

    test('continues reading aloud on the next page', async ({ page }) => {
        await getButton(page, 'Read aloud').tap();

        await getButton(page, 'Next').tap();

        await expect(getStoryPage(page, 2).locator('audio')).not.toHaveJSProperty('currentTime', 0);
    });

    test.describe('without JavaScript', () => {
        test.use({ javaScriptEnabled: false });

        test('shows every page in order', async ({ page }) => {
            await expect(page.getByRole('region')).toContainText(story.pages.map(({ text }) => text));
        });
    });
});
