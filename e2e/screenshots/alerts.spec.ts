import type { Page } from '@playwright/test';
import { formatInTimeZone } from 'date-fns-tz';
import type { Account } from '../support/api';
import { expectText, findText, pressButton, pressChoice, selectTab } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { PHONE_OPTIONS } from '../support/environment';
import { publishExam } from '../support/exams';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureScreenStates,
  scrollDown,
  waitUntilLoaded,
} from '../support/screenshots';

async function fetchUpcomingExams(teacher: Account) {
  return (await teacher.get('/exams?status=scheduled')).items;
}

async function chooseOpeningTime(page: Page, time: string) {
  await pressButton(page, /^Opens/);
  await page
    .getByLabel('Chosen date')
    .fill(formatInTimeZone(time, PHONE_OPTIONS.timezoneId, "yyyy-MM-dd'T'HH:mm"));
  await pressButton(page, 'Confirm');
}

captureScreenStates('teacher-home', { role: 'teacher', tab: 'TeacherHome' });
captureScreenStates('planner', { role: 'management', screen: 'Planner' });
captureScreenStates('notifications', { role: 'student', screen: 'Notifications' });
captureScreenStates('exam-alerts', {
  role: 'teacher',
  screen: 'ExamAlerts',
  getParams: async teacher => ({ examId: (await fetchUpcomingExams(teacher))[0].id }),
});

test('planner-periods', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('management'), { screen: 'Planner' });
  await pressButton(page, 'Previous month');
  await waitUntilLoaded(page);
  await captureScreen(page, 'planner-past-month');
  await selectTab(page, 'Semester');
  await pressButton(page, 'Batch');
  await pressChoice(page, /JEE \d+ A/);
  await waitUntilLoaded(page);
  await captureScreen(page, 'planner-semester');
  await pressButton(page, 'Set term dates');
  await captureScreen(page, 'planner-term');
  await pressButton(page, 'Save term');
  await expectText(page, 'Term saved');
  await pressButton(page, 'Next semester');
  await expectText(page, 'Nothing yet');
  await captureScreen(page, 'planner-semester-empty');
});

test('planner-overlap', async ({ institute, openPhone }) => {
  await publishExam(institute, [{}]);
  await publishExam(institute, [{}], {
    title: 'Electromagnetic induction and alternating current',
  });
  const page = await openPhone(institute.teacher);
  await expectText(page, 'Overlaps');
  await scrollDown(page);
  await captureScreen(page, 'planner-overlap');
});

test('exam-schedule', async ({ openPhone }) => {
  const teacher = await signInDemoAccount('teacher');
  const [exam, nextExam] = await fetchUpcomingExams(teacher);
  const page = await openPhone(teacher, { screen: 'ExamDetail', params: { examId: exam.id } });
  await expectText(page, /^Going out/);
  await captureScreen(page, 'exam-detail-alerts');

  await pressButton(page, 'Reschedule');
  await chooseOpeningTime(page, nextExam.opensAt);
  await expectText(page, /also have/);
  await captureScreen(page, 'exam-reschedule');
  await chooseOpeningTime(page, exam.opensAt);
  await pressButton(page, 'Save new time');
  await expectText(page, 'Test rescheduled');

  await pressButton(page, 'Duplicate');
  await chooseOpeningTime(page, nextExam.opensAt);
  await findText(page, /also have/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'exam-builder-overlap');
});
