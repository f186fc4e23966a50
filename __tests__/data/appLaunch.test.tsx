import { screen } from '@testing-library/react-native';

import { setAppState } from '@/__tests__/support/device';
import { buildApprovedCreation, buildProfile } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/renderApp';

const profiles = [buildProfile()];
const creations = [buildApprovedCreation({ title: 'Haircut day' })];

describe('the running app', () => {
    it('shows its stored records after an offline restart', async () => {
        const app = await renderApp({ profiles });
        await app.pushRecords({ creations });
        await app.setOnline(false);

        await app.restart();

        expect(await screen.findByText('Haircut day')).toBeOnTheScreen();
    });

    it('syncs when the network returns', async () => {
        const app = await renderApp({ profiles, isOnline: false });
        app.server.putRecords({ creations });

        await app.setOnline(true);

        expect(screen.getByText('Haircut day')).toBeOnTheScreen();
    });

    it('syncs when it returns to the foreground', async () => {
        const app = await renderApp({ profiles });
        await setAppState('background');
        app.server.putRecords({ creations });

        await setAppState('active');

        expect(screen.getByText('Haircut day')).toBeOnTheScreen();
    });
});
