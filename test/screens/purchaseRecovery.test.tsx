import { screen } from '@testing-library/react-native';
import { seedUnfinishedPurchase } from '../../dev/sampleData/builders';
import { appraisals } from '../../src/db/schema';
import { writeRecord } from '../../src/db/writeRecord';
import { getAppraisal } from '../../src/features/appraisals/repository/appraisalRepository';
import { launchShop, press } from '../support/app';

test.each(['consenting', 'consented'] as const)(
  'a %s purchase whose customer was deleted can be cancelled',
  async (status) => {
    const device = await launchShop(async (context) => {
      const { customerId } = await getAppraisal(context.db, await seedUnfinishedPurchase(context, status));
      await writeRecord(context, 'customer', {
        id: customerId!,
        update: { deletedAt: context.now.toISOString() },
      });
    });
    await press(/A-2027/);
    await screen.findByText('Couldn’t load this');
    await press('More actions');
    await press('Cancel purchase');
    await screen.findByText('Cancel this purchase?');
    await press('Cancel purchase');
    await screen.findByRole('tab', { name: 'Appraisals' });

    expect(await device.database.reader.select().from(appraisals)).toMatchObject([{ status: 'quoted' }]);
  },
);
