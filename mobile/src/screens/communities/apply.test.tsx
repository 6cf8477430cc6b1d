import { CHUNK_SIZE_BYTES } from '@liftgate/domain/identity-document';
import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createApplication, ID_DOCUMENT } from '../../../tests/sample-applications';
import { NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { fillField, pressButton } from '../../../tests/user-actions';
import { CameraPermissionError, FileTooLargeError } from '../../services/files/file-picker-service';
import { ApplyScreen } from './apply-screen';

const TWO_CHUNK_FILE = {
  fileName: 'passport.pdf',
  sizeBytes: CHUNK_SIZE_BYTES + 3,
  base64: Buffer.alloc(CHUNK_SIZE_BYTES + 3).toString('base64'),
};

async function renderApply({ inviteCode = 'K7MQ2XPD', membership = null } = {}) {
  const handlers = {
    startUpload: jest.fn(),
    uploadChunk: jest.fn(),
    completeUpload: jest.fn(() => ID_DOCUMENT),
    submitApplication: jest.fn(),
  };
  const view = await renderScreen(ApplyScreen, {
    params: { inviteCode },
    documents: { memberships: { [RIDER_ID]: membership } },
    api: {
      'communities.getCommunityPreview': () => ({
        name: 'Linden Park',
        rulesText: 'Be on time.',
        countryCode: 'DE',
      }),
      'communities.submitApplication': handlers.submitApplication,
      'identityDocuments.startUpload': handlers.startUpload,
      'identityDocuments.uploadChunk': handlers.uploadChunk,
      'identityDocuments.completeUpload': handlers.completeUpload,
    },
  });
  view.services.filePicker.pickPdf.mockResolvedValue(TWO_CHUNK_FILE);
  return { ...view, ...handlers, ...view.services.filePicker };
}

async function fillDetails() {
  await fillField('Full name', ' Samir  Aziz ');
  await fillField('Unit or house number', '22');
  await fillField('Phone number', '0171 3920047');
}

async function acceptRulesAndSend() {
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Send application');
}

test('sends the details with the uploaded document', async () => {
  const { submitApplication } = await renderApply();
  await fillDetails();
  await pressButton('PDF file');

  await acceptRulesAndSend();

  expect(submitApplication).toHaveBeenCalledWith({
    inviteCode: 'K7MQ2XPD',
    name: 'Samir Aziz',
    unit: '22',
    phone: '0171 3920047',
    documentId: ID_DOCUMENT.id,
    hasAcceptedRules: true,
  });
});

test('needs a document and the rules accepted', async () => {
  await renderApply();
  await fillDetails();

  await pressButton('Send application');

  expect(screen.getByText('Add a photo or PDF of your ID.')).toBeOnTheScreen();
  expect(screen.getByText('Please accept the rules to apply.')).toBeOnTheScreen();
});

test('shows the progress of an upload, and holds the submit until it ends', async () => {
  const { uploadChunk } = await renderApply();
  uploadChunk.mockResolvedValueOnce(undefined).mockReturnValue(new Promise(() => {}));

  await pressButton('PDF file');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
  expect(screen.getByRole('button', { name: 'Uploading your ID…' })).toBeDisabled();
});

test('stops the upload when the form is discarded', async () => {
  const { uploadChunk } = await renderApply();
  let resolveFirstChunk;
  uploadChunk.mockReturnValueOnce(new Promise((resolve) => (resolveFirstChunk = resolve)));
  await pressButton('PDF file');
  await pressButton('Back');
  await pressButton('Discard');

  await act(async () => resolveFirstChunk());

  expect(uploadChunk).toHaveBeenCalledTimes(1);
});

test('a retry continues from the chunk that failed', async () => {
  const { uploadChunk } = await renderApply();
  uploadChunk.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Timeout'));
  await pressButton('PDF file');

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'View passport.pdf' })).toBeOnTheScreen();
  expect(uploadChunk.mock.calls.map(([{ chunkIndex }]) => chunkIndex)).toEqual([0, 1, 1]);
});

test.each([
  ['pickPdf', new FileTooLargeError(), /larger than 10 MB/],
  ['startUpload', createRefusal('documentEmpty'), /file is empty/],
  ['uploadChunk', createRefusal('documentTypeUnsupported'), /isn’t a PDF, JPEG or PNG/],
])('names the cause when %s refuses the file, and keeps the form', async (step, error, message) => {
  const view = await renderApply();
  view[step].mockRejectedValue(error);
  await fillDetails();

  await pressButton('PDF file');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Unit or house number')).toHaveDisplayValue('22');
});

test('links to Settings when the camera is denied', async () => {
  const { pickPhoto, services } = await renderApply();
  pickPhoto.mockRejectedValue(new CameraPermissionError());

  await pressButton('Camera');
  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('a resubmission starts from the rejected application', async () => {
  const membership = createApplication({
    userId: RIDER_ID,
    status: 'rejected',
    reviewedAt: NOW_MS,
  });
  const { submitApplication } = await renderApply({ inviteCode: null, membership });

  await acceptRulesAndSend();

  expect(submitApplication).toHaveBeenCalledWith(
    expect.objectContaining({ inviteCode: null, name: 'Samir Aziz', documentId: ID_DOCUMENT.id }),
  );
});

test('disables the submit while offline', async () => {
  const { setOnline } = await renderApply();
  await screen.findByText('Be on time.');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send application' })).toBeDisabled();
});
