import {
  confirmDialog,
  expectText,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { test } from '../support/fixtures';
import { chooseStudentList } from '../support/management';
import {
  captureScreen,
  captureScreenStates,
  scrollDown,
  waitUntilLoaded,
} from '../support/screenshots';

const role = 'management';

captureScreenStates('management-home', { role, tab: 'ManagementHome' });
captureScreenStates('people', { role, tab: 'People' });
captureScreenStates('reports', { role, tab: 'Reports' });
captureScreenStates('batches', { role, screen: 'Batches' });
captureScreenStates('subjects', { role, screen: 'Subjects' });
captureScreenStates('classrooms', { role, screen: 'Classrooms' });
captureScreenStates('student-profile', {
  role,
  screen: 'MemberDetail',
  getParams: async manager => ({
    memberId: (await manager.get('/members?search=Asha')).items[0].id,
  }),
});

test('setup', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount(role));
  await selectTab(page, 'More');
  for (const [screenName, recordName] of [
    ['Classrooms', /^Room 1/],
    ['Subjects', 'Physics'],
  ] as const) {
    await pressButton(page, screenName);
    await pressButton(page, recordName);
    await captureScreen(page, `setup-${screenName.toLowerCase()}-sheet`);
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Institute settings');
  await captureScreen(page, 'setup-settings');
  await scrollDown(page, 2000);
  await captureScreen(page, 'setup-settings-region');
  await pressButton(page, 'Back');

  await pressButton(page, 'Batches');

  await pressButton(page, /^NEET/);
  await captureScreen(page, 'setup-batch-sheet');
  await pressButton(page, 'Delete batch');
  await confirmDialog(page, 'Delete');
  await expectText(page, /still has students/);
  await captureScreen(page, 'setup-batch-in-use');
});

test('member-editor', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount(role), { screen: 'People' });
  await pressButton(page, 'Batch');
  await pressChoice(page, 'NEET');
  await pressButton(page, 'Move all');
  await captureScreen(page, 'people-move');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a person');
  await pressButton(page, 'Add student');
  await captureScreen(page, 'member-editor-error');
  await pressButton(page, 'Back');
  await selectTab(page, 'Teachers');
  await pressButton(page, /^Vikram/);
  await waitUntilLoaded(page);
  await captureScreen(page, 'teacher-profile');
});

test('student-import', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.manager, { screen: 'StudentImport' });
  await waitUntilLoaded(page);
  await captureScreen(page, 'student-import-intro');
  await chooseStudentList(page, ['%PDF-1.7']);
  await expectText(page, 'Couldn’t use this file');
  await captureScreen(page, 'student-import-unreadable');
  const lines = [
    'First name,Surname,E-mail,Mobile No.',
    'Kabir,Mehta,kabir@example.com,9100000011',
    'Sana,Iqbal,,9100000012',
    'Dev,Patel,,+91 91000 00011',
    'Nisha,Joseph,,9.19E+11',
  ];
  await chooseStudentList(page, lines, 'Choose another file');
  await expectText(page, 'Row 4');
  await captureScreen(page, 'student-import-rejected');
  await selectTab(page, 'Ready 2');
  await captureScreen(page, 'student-import-ready');
  await pressButton(page, 'Change');
  await captureScreen(page, 'student-import-columns');
  await pressButton(page, 'Done');
  await pressButton(page, 'Enrol 2 students');
  await expectText(page, '2 students enrolled');
  await captureScreen(page, 'student-import-finished');
});

test('report-controls', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount(role), { screen: 'Reports' });
  await waitUntilLoaded(page);
  for (const title of ['Fees', 'Results']) {
    await selectTab(page, title);
    await waitUntilLoaded(page);
    await captureScreen(page, `reports-${title.toLowerCase()}`);
  }
  await pressButton(page, 'Choose columns');
  await captureScreen(page, 'reports-columns');
  await pressButton(page, 'Done');
  await pressButton(page, /^Sort/);
  await captureScreen(page, 'reports-sort');
});
