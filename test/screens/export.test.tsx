import { act, screen } from '@testing-library/react-native';

import type { ExportJob } from '@/network/generated';
import { setTokens } from '@/stores/sessionStore';

import { createReadyExport, createTestExport } from '../support/exportFactories';
import { mockError, mockResponse } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const ARCHIVE_FILE = { uri: 'file:///cache/lapful-export.zip', name: 'lapful-export.zip' };

function renderExportScreen(...items: ExportJob[]) {
  mockResponse('GET /exports', { items });
  return renderApp('/settings/export');
}

/** Starts a download that reports half its progress and never ends. Returns its abort signal. */
async function startStalledDownload() {
  const { services } = await renderExportScreen(createReadyExport());
  services.fileTransfer.download.mockImplementation(
    ({ onProgress }) => new Promise(() => onProgress?.(0.5)),
  );
  await pressControl(/Download/);
  return services.fileTransfer.download.mock.lastCall?.[0].signal;
}

describe('Export', () => {
  it('mentions the conversion to JPEG', async () => {
    await renderExportScreen();

    expect(await screen.findByText(/became full-size JPEGs/)).toBeOnTheScreen();
  });

  it.each([
    ['Take it all with you', [], 'Start export'],
    ['That export didn’t finish', [createTestExport('failed')], 'Try again'],
    ['Your export has expired', [createTestExport('expired')], 'Start a new export'],
    ['Your export is ready', [createReadyExport()], 'Start a new export'],
  ])('starts an export from the state "%s"', async (heading, items, buttonLabel) => {
    await renderExportScreen(...items);
    await screen.findByText(heading);
    mockResponse('POST /exports', createTestExport('queued'));
    mockResponse('GET /exports', { items: [createTestExport('queued')] });

    await pressControl(buttonLabel);

    expect(await screen.findByText('Packing your photos')).toBeOnTheScreen();
  });

  it('shows the progress of a queued export', async () => {
    await renderExportScreen(createTestExport('queued', 0.5));

    expect(await screen.findByRole('progressbar', { name: '50% packed' })).toBeOnTheScreen();
  });

  it('polls until the export is ready', async () => {
    await renderExportScreen(createTestExport('queued'));
    await screen.findByText('Packing your photos');
    mockResponse('GET /exports', { items: [createReadyExport()] });

    await advanceTime(1000);

    expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
  });

  it('shows the size and the time left of a ready export', async () => {
    await renderExportScreen(createReadyExport());

    expect(await screen.findByText('30 MB')).toBeOnTheScreen();
    expect(screen.getByText('23 hours')).toBeOnTheScreen();
  });

  it('offers no export while the status fails to load', async () => {
    mockError('GET /exports', 500, 'internal_error');

    await renderApp('/settings/export');

    await screen.findByText('That didn’t load');
    expect(screen.queryByText('Start export')).toBeNull();
  });
});

describe('archive download', () => {
  it('shows the downloaded size', async () => {
    await startStalledDownload();

    expect(await screen.findByLabelText('Downloading 15 MB of 30 MB')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('is aborted by %s', async (buttonLabel) => {
    const signal = await startStalledDownload();

    await pressControl(buttonLabel);
    await advanceTime(1000);

    expect(signal?.aborted).toBe(true);
  });

  it('opens the share sheet with the downloaded file', async () => {
    const { services } = await renderExportScreen(createReadyExport());

    await pressControl(/Download/);

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(ARCHIVE_FILE);
  });

  it('shares again without a second download', async () => {
    const { services } = await renderExportScreen(createReadyExport());
    await pressControl(/Download/);

    await pressControl(/Save or share/);

    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(2);
    expect(services.fileTransfer.download).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    const { services } = await renderExportScreen(createReadyExport());
    services.fileTransfer.download.mockRejectedValue(new Error('ENOSPC'));

    await pressControl(/Download/);

    expect(await screen.findByText(/The download stopped/)).toBeOnTheScreen();
  });

  it('keeps the local copy during the session', async () => {
    const { services } = await renderExportScreen(createReadyExport());

    await pressControl(/Download/);

    expect(services.fileTransfer.deleteDownload).not.toHaveBeenCalled();
  });

  it('deletes a copy from any launch when the session ends', async () => {
    const { services } = await renderExportScreen(createReadyExport());

    await act(async () => setTokens(null));

    expect(services.fileTransfer.deleteDownload).toHaveBeenCalledWith('lapful-export.zip');
  });
});
