import { screen } from '@testing-library/react-native';
import { EXERCISES } from '../../content/library/exercises';
import { buildProfile } from '../../domain/tests/recordBuilders';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

const GUIDED_EXERCISES = EXERCISES.filter((exercise) => exercise.steps);

async function startExercise(exerciseId) {
  const app = await renderApp({
    route: ['LibraryExercise', { exerciseId }],
    records: { profiles: [buildProfile()] },
  });
  await pressButton('Start');
  return app;
}

describe('a Library exercise', () => {
  it.each(GUIDED_EXERCISES)('$id ends after its last step', async ({ id, steps }) => {
    await startExercise(id);

    for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) await pressButton('Next');

    expect(screen.getByText('Go again')).toBeOnTheScreen();
  });

  it('advances to the next step by itself', async () => {
    await startExercise('urge_surfing');

    await advanceTime(20_000);

    expect(screen.getByRole('heading', { name: 'Find it in your body' })).toBeOnTheScreen();
  });

  it('ends when its breathing time is up', async () => {
    await startExercise('even_breathing');

    await advanceTime(180_000);

    expect(screen.getByRole('heading', { name: 'A steadier rhythm' })).toBeOnTheScreen();
  });

  it('keeps its remaining time while paused', async () => {
    await startExercise('even_breathing');

    await pressButton('Pause');
    await advanceTime(20_000);

    expect(screen.getByText(/3:00/)).toBeOnTheScreen();
  });

  it('returns to its introduction with Back', async () => {
    await startExercise('urge_surfing');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'What you’ll do' })).toBeOnTheScreen();
  });

  it('restarts at the full duration with Go again', async () => {
    await startExercise('even_breathing');
    await advanceTime(20_000);
    await pressButton('Finish');

    await pressButton('Go again');

    expect(screen.getByText(/3:00/)).toBeOnTheScreen();
  });

  it('holds a wake lock while it runs', async () => {
    const { services } = await startExercise('bedtime_breathing');

    expect(services.display.wakeLockTags.size).toBe(1);
  });

  it('releases the wake lock at its ending', async () => {
    const { services } = await startExercise('bedtime_breathing');

    await pressButton('Finish');

    expect(services.display.wakeLockTags.size).toBe(0);
  });
});
