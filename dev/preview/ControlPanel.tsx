import { useEffect, useReducer } from 'react';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/dates/time';
import type { FakeServices } from '../fakes/createFakeServices';
import { createSample } from '../healthData/createSample';
import { SCENARIOS } from '../scenarios/scenarios';
import { createWatchBreathing, createWatchDrink } from '../scenarios/userActions';
import { resetPersistence } from './persistence';

function listButtons({ clock, createUuid, healthStore, watchSession }: FakeServices) {
  const advanceClock = (hours: number) => clock.setNowMs(clock.getNowMs() + hours * MS_PER_HOUR);
  const deliverHrv = (hrvMs: number) =>
    void healthStore.deliverSamples([createSample('hrv', hrvMs, clock.getNowMs())]);
  return Object.entries<() => void>({
    '+1 hour': () => advanceClock(1),
    '+1 day': () => advanceClock(24),
    'New HRV sample, 15 ms': () => deliverHrv(15),
    'New HRV sample, 80 ms': () => deliverHrv(80),
    'Watch logs water': () =>
      watchSession.deliverMessage(createWatchDrink(createUuid(), clock.getNowMs())),
    'Watch ends breathing': () =>
      watchSession.deliverMessage(
        createWatchBreathing(createUuid(), clock.getNowMs() - 2 * MS_PER_MINUTE),
      ),
  });
}

function listSwitches({ healthStore, networkMonitor, notifier }: FakeServices) {
  return [
    {
      label: 'Offline',
      isOn: !networkMonitor.isOnline(),
      setOn: (isOn: boolean) => networkMonitor.setOnline(!isOn),
    },
    {
      label: 'Health reads denied',
      isOn: healthStore.deniedReadTypes === 'all',
      setOn: (isOn: boolean) => {
        healthStore.deniedReadTypes = isOn ? 'all' : [];
      },
    },
    {
      label: 'Health reads fail',
      isOn: healthStore.isLocked,
      setOn: (isOn: boolean) => {
        healthStore.isLocked = isOn;
      },
    },
    {
      label: 'Health writes fail',
      isOn: healthStore.isWriteDenied,
      setOn: (isOn: boolean) => {
        healthStore.isWriteDenied = isOn;
      },
    },
    {
      label: 'Notifications denied',
      isOn: notifier.permission === 'denied',
      setOn: (isOn: boolean) => {
        notifier.permission = isOn ? 'denied' : 'granted';
      },
    },
  ];
}

function openScenario(name: string) {
  location.search = name === '' ? '' : `?scenario=${name}`;
}

function reinstallApp() {
  resetPersistence();
  location.assign(location.pathname);
}

export function ControlPanel({ fakes }: { fakes: FakeServices }) {
  const { appLifecycle, clock, notifier } = fakes;
  // The fakes are plain mutable objects, so the panel rereads them on each clock tick.
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.subscribeToMinutes(refreshPanel), [clock]);

  /** On a phone these settings are changed outside the app, which then returns to the foreground. */
  function changeSetting(applyChange: () => void) {
    applyChange();
    appLifecycle.setForeground(true);
    refreshPanel();
  }

  return (
    <>
      <h1>Preview controls</h1>
      <select
        aria-label="Scenario"
        value={new URLSearchParams(location.search).get('scenario') ?? ''}
        onChange={event => openScenario(event.target.value)}
      >
        <option value="">default</option>
        {Object.keys(SCENARIOS).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <button onClick={reinstallApp}>Reinstall the app</button>
      <h2>
        {new Date(clock.getNowMs()).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' })}
      </h2>
      {listButtons(fakes).map(([label, handleClick]) => (
        <button key={label} onClick={handleClick}>
          {label}
        </button>
      ))}
      <h2>Conditions</h2>
      {listSwitches(fakes).map(({ label, isOn, setOn }) => (
        <label key={label}>
          <input
            type="checkbox"
            checked={isOn}
            onChange={() => changeSetting(() => setOn(!isOn))}
          />{' '}
          {label}
        </label>
      ))}
      <h2>Delivered and scheduled notifications</h2>
      {[...notifier.deliveredNotifications, ...notifier.scheduledNotifications.values()].map(
        ({ kind, title, body }, index) => (
          <button
            key={index}
            className="notification"
            onClick={() => notifier.tapNotification(kind)}
          >
            <b>{title}</b>
            {body}
          </button>
        ),
      )}
    </>
  );
}
