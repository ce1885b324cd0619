import { listSettingProblems } from '../../releaseSchema';

const REQUIRED_SETTINGS = {
  firebase: { apiKey: 'key', appId: 'app', projectId: 'project' },
  operator: { name: 'Pakka Homes', email: 'help@pakka.example', address: 'Hyderabad' },
};

it.each([
  {},
  { googleMapsKey: '', sentryDsn: '' },
  { sentryDsn: 'https://abc123@o1.sentry.example/42' },
])('accepts the optional settings %j', optionalSettings => {
  expect(listSettingProblems({ ...REQUIRED_SETTINGS, ...optionalSettings })).toEqual([]);
});

it('lists every required value that is empty, blank or absent', () => {
  const problems = listSettingProblems({
    ...REQUIRED_SETTINGS,
    firebase: { apiKey: '', appId: ' ' },
  });
  expect(problems.sort()).toEqual([
    'firebase.apiKey is empty',
    'firebase.appId is empty',
    'firebase.projectId is empty',
  ]);
});

it('rejects a malformed email address', () => {
  const operator = { ...REQUIRED_SETTINGS.operator, email: 'help' };
  expect(listSettingProblems({ ...REQUIRED_SETTINGS, operator })).toEqual([
    'operator.email is not an email address',
  ]);
});

it.each(['abc123', 'http://abc123@sentry.example/42', 'https://sentry.example/42'])(
  'rejects the DSN %s',
  sentryDsn => {
    expect(listSettingProblems({ ...REQUIRED_SETTINGS, sentryDsn })).toEqual([
      'sentryDsn is not an HTTPS Sentry DSN',
    ]);
  },
);
