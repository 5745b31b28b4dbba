import { payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { describe, expect, test } from 'vitest';
import { createMember, updateUserRow } from '../../support/members';
import { createTrade } from '../../support/orders';
import { confirmBatch, createDuePayout, failPayout, runBatch } from '../../support/payoutBatches';
import { startSuiteServer } from '../../support/startSuiteServer';
import { applyAsTrader } from '../../support/traders';

const server = await startSuiteServer();
const staff = await createMember(server, { isStaff: true });
const otherStaff = await createMember(server, { isStaff: true });
const body = { reason: 'Checked' };
const CONFLICT = { code: 'staff_conflict_of_interest' };

describe('a staff member cannot', () => {
  test('mark their own paid payout as failed, which would pay it twice', async () => {
    const { seller, payout } = await createDuePayout(server);
    await updateUserRow(server, seller.id, { isStaff: true });
    await confirmBatch(otherStaff, await runBatch(otherStaff));

    await expect(failPayout(seller, payout)).rejects.toMatchObject(CONFLICT);
  });

  test('release their own held payout', async () => {
    const { seller, payout } = await createDuePayout(server);
    await updateUserRow(server, seller.id, { isStaff: true });
    const params = { id: payout.id };
    await otherStaff.call(payoutBatchRoutes.holdPayout, { params, body });

    const release = seller.call(payoutBatchRoutes.releasePayout, { params, body });

    await expect(release).rejects.toMatchObject(CONFLICT);
  });

  test.each(['retryRefund', 'settleRefund'] as const)(
    'call %s on their own refund',
    async routeName => {
      const { order } = await createTrade(server, 'paid', {
        buyer: staff,
        paymentMethod: 'konbini',
      });
      const { refunds } = await otherStaff.call(staffOrderRoutes.cancelOrder, {
        params: { id: order.id },
        body,
      });

      const decision = staff.call(staffOrderRoutes[routeName], {
        params: { id: String(refunds[0]?.id) },
        body,
      });

      await expect(decision).rejects.toMatchObject(CONFLICT);
    },
  );

  test('approve their own trader application', async () => {
    await applyAsTrader(staff);

    const approval = staff.call(staffRoutes.approveApplication, { params: { id: staff.id }, body });

    await expect(approval).rejects.toMatchObject(CONFLICT);
  });

  test('close a report about themselves', async () => {
    await otherStaff.call(reportRoutes.createReport, {
      body: { targetType: 'member', targetId: staff.id, reason: 'other' },
    });
    const { items } = await staff.call(reportRoutes.listReports, {});

    const closure = staff.call(reportRoutes.closeReport, {
      params: { id: String(items[0]?.id) },
      body,
    });

    await expect(closure).rejects.toMatchObject(CONFLICT);
  });
});
