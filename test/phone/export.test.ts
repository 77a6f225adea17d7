import {moveFile} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {phonePdf} from '../../src/services/phone/pdf';
import {phoneShare} from '../../src/services/phone/share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({open: jest.fn()}));

const A4 = {widthPt: 595, heightPt: 842};

beforeEach(() => {
  jest.resetAllMocks();
  generatePDF.mockResolvedValue({filePath: '/tmp/generated.pdf'});
});

test("writePdf overrides the library's beige, padded Letter page", async () => {
  await phonePdf.writePdf('<p>', A4, 'cache/Solo.pdf');

  expect(generatePDF.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test('writePdf moves the result to the target path', async () => {
  await phonePdf.writePdf('<p>', A4, 'cache/Solo.pdf');

  expect(moveFile).toHaveBeenCalledWith(
    '/tmp/generated.pdf',
    '/Caches/cache/Solo.pdf',
  );
});

test('shareFile passes an encoded URI and accepts a cancellation', async () => {
  await phoneShare.shareFile('cache/Soleá 1.pdf', 'application/pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///Caches/cache/Sole%C3%A1%201.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shareFile refuses a file that Android cannot share', async () => {
  await expect(
    phoneShare.shareFile('media/a.jpg', 'image/jpeg'),
  ).rejects.toThrow('path must be under cache/');
});
