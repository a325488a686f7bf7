import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { buildTestServer, setUpTestContext } from '../../test/test-context.js';
import { createStatusRouter } from '../status/router.js';
import { serverStatusSchema } from '../status/schemas.js';
import { createJobRunner } from './job-runner.js';

const context = await setUpTestContext();
const app = buildTestServer([createStatusRouter(context, true)]);

const createRunner = (signal = new AbortController().signal) => createJobRunner(context, signal);
const resolveTask = () => Promise.resolve();
const rejectTask = () => Promise.reject(new Error('feed down'));

async function getAirStatus() {
  const response = await request(app).get('/status');
  return serverStatusSchema.parse(response.body).feeds.air;
}

describe('/status', () => {
  it('has no success and no failure before the first ingest', async () => {
    expect(await getAirStatus()).toEqual({ lastSuccessAt: null, failing: false });
  });

  it('keeps the last success beside a failure', async () => {
    await createRunner().runIngest('air', resolveTask);
    context.setNow('2027-01-15T11:35:00Z');
    await createRunner().runIngest('air', rejectTask);
    expect(await getAirStatus()).toEqual({
      lastSuccessAt: '2027-01-15T10:35:00.000Z',
      failing: true,
    });
  });

  it('shows a recovery at once', async () => {
    await createRunner().runIngest('air', rejectTask);
    await getAirStatus();
    await createRunner().runIngest('air', resolveTask);
    expect(await getAirStatus()).toMatchObject({ failing: false });
  });

  it('does not count a shutdown as a feed failure', async () => {
    const shutdown = new AbortController();
    await createRunner(shutdown.signal).runIngest('air', () => {
      shutdown.abort();
      return rejectTask();
    });
    expect(await getAirStatus()).toMatchObject({ failing: false });
  });
});

describe('a job', () => {
  it('logs its failure', async () => {
    await createRunner().runJob('job', rejectTask);
    expect(context.logLines.join()).toContain('feed down');
  });

  it('waits for an earlier run on the same instance', async () => {
    const { runJob } = createRunner();
    const events: string[] = [];
    async function recordRun() {
      events.push('start');
      await getAirStatus();
      events.push('end');
    }
    await Promise.all([runJob('job', recordRun), runJob('job', recordRun)]);
    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('is skipped while another instance runs it', async () => {
    const task = vi.fn(resolveTask);
    await createRunner().runJob('job', () => createRunner().runJob('job', task));
    expect(task).not.toHaveBeenCalled();
    expect(context.logLines.join()).toContain('Job runs on another instance');
  });

  it('does not start after shutdown', async () => {
    const task = vi.fn(resolveTask);
    await createRunner(AbortSignal.abort()).runJob('job', task);
    expect(task).not.toHaveBeenCalled();
  });
});
