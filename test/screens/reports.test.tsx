import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Report } from '@/network/generated';

import { mockAlbum } from '../support/albumApi';
import { createTestPhoto } from '../support/factories';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const RESPONSE_DELAY_MS = 1000;

const reportablePhoto = createTestPhoto({
  capabilities: { edit: false, delete: false, download: false, report: true },
});
const otherPhoto = createTestPhoto({ id: 'photo-2', caption: 'Muddy paws' });

function createTestReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    photoId: 'photo-1',
    petName: 'Biscuit',
    reason: 'harassment',
    note: null,
    status: 'open',
    createdAt: new Date(2099, 2, 4, 9, 30).toISOString(),
    deadlineAt: new Date(2099, 2, 5, 9, 30).toISOString(),
    answeredAt: null,
    answerNote: null,
    ...overrides,
  };
}

async function openReportSheet() {
  mockAlbum({ photos: [reportablePhoto, otherPhoto] });
  mockResponse('POST /photos/photo-1/reports', createTestReport());
  await renderApp('/pets/biscuit/viewer?photoId=photo-1');
  await pressControl('Report');
}

async function submitReport(note = '') {
  await pressControl(/Harassment/, 'radio');
  await enterText('Details (optional)', note);
  await pressControl('Send report');
}

async function closeSheetDuringRequest(response: [number, object]) {
  onRoute('POST /photos/photo-1/reports').reply(
    () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, response)),
  );
  await submitReport();
  fireEvent(screen.getByLabelText('Report this photo'), 'accessibilityEscape');
  await pressControl('Discard');
}

async function openReportList(...reports: Report[]) {
  mockResponse('GET /reports', { items: reports });
  await renderApp('/settings/reports');
}

describe('Report sheet', () => {
  beforeEach(openReportSheet);

  it('sends the reason and the trimmed note', async () => {
    await submitReport(' Aimed at me ');

    expect(getRequests('POST /photos/photo-1/reports')).toMatchObject([
      { body: { reason: 'harassment', note: 'Aimed at me' } },
    ]);
  });

  it('requires a reason', async () => {
    await pressControl('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('refuses a note of 501 characters', async () => {
    await submitReport('a'.repeat(501));

    expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('confirms that an answer arrives within 24 hours', async () => {
    await submitReport();

    expect(await screen.findByText(/within 24 hours/)).toBeOnTheScreen();
  });

  it('removes the photo from the viewer when the confirmation closes', async () => {
    await submitReport();
    mockAlbum({ photos: [otherPhoto] });

    await pressControl('Done');

    expect(await screen.findByText('Muddy paws')).toBeOnTheScreen();
    expect(screen.queryByText('First swim')).toBeNull();
  });

  it('removes the photo from the viewer even if the album cannot be refetched', async () => {
    await submitReport();
    onRoute('GET /pets/biscuit/photos').networkError();

    await pressControl('Done');

    expect(await screen.findByText('Muddy paws')).toBeOnTheScreen();
    expect(screen.queryByText('First swim')).toBeNull();
  });

  it('removes the photo from the viewer when the report succeeds after the sheet closed', async () => {
    await closeSheetDuringRequest([201, createTestReport()]);
    mockAlbum({ photos: [otherPhoto] });

    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText('Muddy paws')).toBeOnTheScreen();
    expect(screen.queryByText('First swim')).toBeNull();
  });

  it('shows a refusal that arrives after the sheet closed', async () => {
    await closeSheetDuringRequest([409, { code: 'already_reported' }]);

    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(/already reported this photo/)).toBeOnTheScreen();
  });

  it('keeps the note when the server refuses the report', async () => {
    mockError('POST /photos/photo-1/reports', 409, 'already_reported');

    await submitReport('Aimed at me');

    expect(await screen.findByText(/already reported this photo/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Aimed at me')).toBeOnTheScreen();
  });
});

describe('My reports', () => {
  it('shows the deadline of an open report in local time', async () => {
    await openReportList(createTestReport());

    expect(await screen.findByText('We’ll answer by 5 March at 09:30.')).toBeOnTheScreen();
  });

  it('marks a report past its deadline as overdue', async () => {
    await openReportList(createTestReport({ deadlineAt: '2020-01-01T12:00:00.000Z' }));

    expect(await screen.findByText(/Sorry, our answer was due/)).toBeOnTheScreen();
  });

  it.each([
    { status: 'upheld', expectedAnswer: /has been removed for good/ },
    { status: 'dismissed', expectedAnswer: /found nothing that breaks our rules/ },
  ] as const)(
    'shows the answer of a report that was $status',
    async ({ status, expectedAnswer }) => {
      const answeredAt = '2099-03-04T12:00:00.000Z';
      await openReportList(createTestReport({ status, answeredAt, answerNote: 'Thank you.' }));

      expect(await screen.findByText(expectedAnswer)).toBeOnTheScreen();
      expect(screen.getByText('Thank you.')).toBeOnTheScreen();
    },
  );

  it('keeps a report whose pet was deleted', async () => {
    await openReportList(createTestReport({ petName: null }));

    expect(await screen.findByText('Deleted album · 4 Mar 2099')).toBeOnTheScreen();
  });

  it('opens the support page from the empty state', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openReportList();

    await pressControl('Contact support');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/support\?lang=en$/));
  });
});
