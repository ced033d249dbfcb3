let idCount = 0;

/** UUIDs that sort in creation order. */
export function createTestId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export function buildSeason(overrides = {}) {
  return {
    id: createTestId(),
    name: '2027',
    startedAt: '2027-01-01',
    archivedAt: null,
    isActive: true,
    ...overrides,
  };
}

/** 20 seeds sown on 1 March, with the window on 6–11 March and transplant on 12 April. */
export function buildBatchInput(overrides = {}) {
  return {
    variety: 'Tomato',
    location: '',
    seedSource: '',
    seedQuantity: 20,
    sowDate: '2027-03-01',
    germStartDays: 5,
    germEndDays: 10,
    transplantDays: 42,
    nextStep: '',
    notes: '',
    ...overrides,
  };
}

export function buildBatch(overrides = {}) {
  return {
    ...buildBatchInput(),
    id: createTestId(),
    seasonId: createTestId(),
    status: 'sown',
    archived: false,
    createdAt: '2027-03-01T08:00:00.000Z',
    updatedAt: '2027-03-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildObservationInput(overrides = {}) {
  return {
    observedAt: '2027-03-07T08:00:00.000Z',
    sproutedCount: 8,
    heightMm: null,
    notes: '',
    photoPath: null,
    ...overrides,
  };
}

export function buildObservation(overrides = {}) {
  return {
    ...buildObservationInput(),
    id: createTestId(),
    batchId: createTestId(),
    createdAt: '2027-03-07T08:00:00.000Z',
    ...overrides,
  };
}

export function buildTaskInput(overrides = {}) {
  return {
    title: 'Water',
    type: 'care',
    batchId: null,
    dueAt: '2027-03-09T09:00:00.000Z',
    repeatEveryDays: null,
    reminderOn: false,
    ...overrides,
  };
}

export function buildTask(overrides = {}) {
  return {
    ...buildTaskInput(),
    id: createTestId(),
    seasonId: createTestId(),
    notificationId: null,
    completedAt: null,
    ...overrides,
  };
}

export function buildRecordSet(overrides = {}) {
  return {
    seasons: [buildSeason()],
    batches: [],
    observations: [],
    tasks: [],
    starterOffsets: [],
    settings: { reminderDefaultTime: '09:00', backupSchemaVersion: 1 },
    ...overrides,
  };
}
