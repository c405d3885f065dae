import { v4 as createUuid } from 'uuid';

import { containsTime, type TimeRange } from '../../src/domain/dates/time';
import type { QuantityType, TotalType } from '../../src/domain/health/samples';
import { INTAKE_KINDS, type IntakeKind, type IntakeLog } from '../../src/domain/intake/intakeLog';
import type { Clock } from '../../src/services/Clock';
import type { HealthStore } from '../../src/services/HealthStore';
import {
  APP_SOURCE_ID,
  type FakeSample,
  type FakeSampleType,
  WATCH_SOURCE_ID,
} from './fakeSamples';
import { SampleIndex } from './SampleIndex';
import { computeHeartRateStatistics, mergeHourlyTotals, sumValuesByDay } from './sampleStatistics';

const ALL_TIME = { startMs: -Infinity, endMs: Infinity };

/** Apple Health in memory. Another source's sample appears when the clock passes its end. */
export class FakeHealthStore implements HealthStore {
  isSupported = true;
  /** Makes reads reject. */
  isLocked = false;
  /** Makes reads of these types return only the app's own samples. */
  deniedReadTypes: 'all' | FakeSampleType[] = [];
  /** Makes saving and deleting reject. A denied read then omits the app's own samples too. */
  isWriteDenied = false;
  accessRequestCount = 0;
  queryCount = 0;

  private readonly index = new SampleIndex();
  private changeListener: (() => Promise<void>) | null = null;

  constructor(private readonly clock: Pick<Clock, 'getNowMs'>) {}

  addSamples(samples: readonly FakeSample[]): void {
    this.index.addSamples(samples);
  }

  removeSamples(isMatch: (sample: FakeSample) => boolean): void {
    this.index.removeSamples(isMatch);
  }

  /** Adds `samples` and notifies the app, as HealthKit's background delivery does. */
  async deliverSamples(samples: readonly FakeSample[]): Promise<void> {
    this.addSamples(samples);
    await this.changeListener?.();
  }

  /** Returns the samples that the app wrote. */
  getAppSamples(): FakeSample[] {
    return INTAKE_KINDS.flatMap(kind => this.index.findSamples(kind, ALL_TIME)).filter(
      sample => sample.sourceId === APP_SOURCE_ID,
    );
  }

  isAvailable() {
    return this.isSupported;
  }

  requestAccess() {
    this.accessRequestCount += 1;
    return Promise.resolve();
  }

  getQuantitySamples(type: QuantityType, range: TimeRange) {
    return this.readHealthSamples(type, range);
  }

  getSleepSamples(range: TimeRange) {
    return this.readHealthSamples('sleep', range);
  }

  getStandHourSamples(range: TimeRange) {
    return this.readHealthSamples('standHour', range);
  }

  getMindfulSessions(range: TimeRange) {
    return this.readHealthSamples('mindfulSession', range);
  }

  async getDailyTotals(type: TotalType, range: TimeRange) {
    const samples = (await this.readSamples(type, range)).filter(sample =>
      containsTime(range, sample.startMs),
    );
    // Drinks are instants, so the samples of different apps never overlap.
    const isIntake = type === 'water' || type === 'caffeine';
    return sumValuesByDay(
      isIntake
        ? samples.map(({ startMs, value }) => ({ atMs: startMs, value }))
        : mergeHourlyTotals(samples),
      range.startMs,
    );
  }

  async getHeartRateStatistics(range: TimeRange, intervalMin: number) {
    return computeHeartRateStatistics(
      await this.readSamples('heartRate', range),
      range.startMs,
      intervalMin,
    );
  }

  async getIntakeSamples(kind: IntakeKind, range: TimeRange) {
    return (await this.readSamples(kind, range)).map(sample => ({
      sampleId: sample.sampleId ?? `${sample.sourceId}-${sample.startMs}`,
      intakeLogId: sample.intakeLogId ?? null,
      atMs: sample.startMs,
      amount: sample.value,
    }));
  }

  canWriteIntake() {
    return !this.isWriteDenied;
  }

  async saveIntakeSample({
    id,
    kind,
    amount,
    atMs,
  }: Pick<IntakeLog, 'id' | 'kind' | 'amount' | 'atMs'>) {
    await this.checkWriteAccess();
    const sampleId = createUuid();
    this.addSamples([
      {
        type: kind,
        startMs: atMs,
        endMs: atMs,
        value: amount,
        sourceId: APP_SOURCE_ID,
        sampleId,
        intakeLogId: id,
      },
    ]);
    return sampleId;
  }

  async deleteIntakeSample(kind: IntakeKind, sampleId: string) {
    await this.checkWriteAccess();
    this.removeSamples(sample => sample.type === kind && sample.sampleId === sampleId);
  }

  subscribeToChanges(listener: () => Promise<void>) {
    this.changeListener = listener;
    return Promise.resolve(() => {
      this.changeListener = null;
    });
  }

  private checkWriteAccess(): Promise<void> {
    return this.isWriteDenied
      ? Promise.reject(new Error('Code=4 "Not authorized"'))
      : Promise.resolve();
  }

  private readSamples<Type extends FakeSampleType>(type: Type, range: TimeRange) {
    this.queryCount += 1;
    if (this.isLocked) {
      return Promise.reject(new Error('Code=6 "Protected health data is inaccessible"'));
    }
    const isDenied = this.deniedReadTypes === 'all' || this.deniedReadTypes.includes(type);
    const nowMs = this.clock.getNowMs();
    const samples = this.index
      .findSamples(type, range)
      .filter(sample =>
        sample.sourceId === APP_SOURCE_ID
          ? !(isDenied && this.isWriteDenied)
          : !isDenied && sample.endMs <= nowMs,
      );
    // HealthKit's default order is descending.
    return Promise.resolve(samples.reverse());
  }

  private async readHealthSamples<Type extends FakeSampleType>(type: Type, range: TimeRange) {
    return (await this.readSamples(type, range)).map(({ startMs, endMs, value, sourceId }) => ({
      startMs,
      endMs,
      value,
      sourceId,
      isAppleWatch: sourceId === WATCH_SOURCE_ID,
    }));
  }
}
