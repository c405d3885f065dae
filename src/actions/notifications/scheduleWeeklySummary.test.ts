import { createBaselineSamples, createHrvSample, parseTime } from '../../../test/helpers/samples';
import { startTestServices, syncAtTime } from '../../../test/helpers/testServices';
import { updateSettings } from '../settings/updateSettings';

let services;

function getScheduledSummary() {
  return services.notifier.scheduledNotifications.get('weeklySummary');
}

beforeEach(async () => {
  services = await startTestServices({
    samples: createBaselineSamples(),
    settings: { weeklyEnabled: true },
  });
});

it('schedules Sunday 18:00 by default', () => {
  expect(getScheduledSummary().fireAtMs).toBe(parseTime('2027-01-10 18:00'));
});

it('follows a change of the day and hour', async () => {
  await updateSettings(services, { weeklyDay: 1, weeklyHour: 9 });

  expect(getScheduledSummary().fireAtMs).toBe(parseTime('2027-01-11 09:00'));
});

it('updates the text after a sync', async () => {
  await services.healthStore.deliverSamples([createHrvSample('07:00', 110)]);

  expect(getScheduledSummary().body).toContain('Average HRV 50 ms');
});

it('schedules the next week after the delivery time', async () => {
  await syncAtTime(services, '2027-01-10 18:05');

  expect(getScheduledSummary().fireAtMs).toBe(parseTime('2027-01-17 18:00'));
});

it('is rescheduled although the watch update fails', async () => {
  jest.spyOn(services.watchSession, 'publishState').mockRejectedValue(new Error('inactive'));

  await updateSettings(services, { weeklyHour: 9 });

  expect(getScheduledSummary().fireAtMs).toBe(parseTime('2027-01-10 09:00'));
});

it('is cancelled by a toggle that is turned off during a sync', async () => {
  await Promise.all([
    syncAtTime(services, '08:00'),
    updateSettings(services, { weeklyEnabled: false }),
  ]);

  expect(getScheduledSummary()).toBeUndefined();
});
