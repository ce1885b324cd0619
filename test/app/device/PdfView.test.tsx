import { fireEvent, render, screen } from '@testing-library/react-native';
import PdfView from '../../../src/device/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

it('shows a labelled PDF, checks its certificate and reports a failure', () => {
  const onError = jest.fn();
  const uri = 'https://media.example/deed';
  render(<PdfView uri={uri} label="Sale deed" onError={onError} />);

  const pdf = screen.getByLabelText('Sale deed').findByType('Pdf');
  expect(pdf.props).toMatchObject({ source: { uri }, trustAllCerts: false });
  fireEvent(pdf, 'error', new Error('DownloadFailed'));
  expect(onError).toHaveBeenCalledTimes(1);
});
