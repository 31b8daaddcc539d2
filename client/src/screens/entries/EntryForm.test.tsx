import { screen } from '@testing-library/react-native';

import { launchAppAs, launchAppWithoutBells } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { enrollStudentInNewCourse } from '../../testing/scheduleAdminActions';
import { answerConfirmation, fillField, pickDateOrTime, pressControl } from '../../testing/screenActions';
import { findButton } from '../../testing/screenQueries';
import { createSchool } from '../../testing/testServer';

describe('a course with two meetings', () => {
  async function openFirstMeeting() {
    const school = await createSchool();
    await enrollStudentInNewCourse(school, 'Band', [
      { dayType: 'A day', periodLabel: 'Period 1' },
      { dayType: 'B day', periodLabel: 'Period 4' },
    ]);
    const phone = await launchAppAs(school.student);
    await openScreen('EditSchedule');
    await pressControl(/^Band, A day/);
    return phone;
  }

  it('applies an edit to both by default', async () => {
    await openFirstMeeting();

    await fillField('Room', 'Stage');
    await pressControl('Save');

    expect(await screen.findByText('A day · Period 1 · Stage')).toBeOnTheScreen();
    expect(screen.getByText('B day · Period 4 · Stage')).toBeOnTheScreen();
  });

  it('applies an edit to one if the user picks it', async () => {
    await openFirstMeeting();

    await pressControl(/^Change only this meeting/);
    await fillField('Room', 'Stage');
    await pressControl('Save');

    expect(await screen.findByText('A day · Period 1 · Stage')).toBeOnTheScreen();
    expect(screen.getByText('B day · Period 4')).toBeOnTheScreen();
  });

  it('keeps the other meeting if the user deletes one', async () => {
    const phone = await openFirstMeeting();

    await pressControl(/^Change only this meeting/);
    await pressControl('Delete from my schedule');
    await answerConfirmation(phone, 'Delete');

    expect(await screen.findByText('B day · Period 4')).toBeOnTheScreen();
    expect(await findButton(/^Restore, /)).toHaveAccessibleName(/A day · Period 1$/);
  });
});

describe('in a school without bells', () => {
  it('asks for a start and an end instead of a period', async () => {
    await launchAppWithoutBells((await createSchool()).student);
    await openScreen('EditSchedule');

    await pressControl('Add a class or activity');
    await fillField('Title', 'Latin');
    await pickDateOrTime('Start', '09:00');
    await pickDateOrTime('End', '09:45');
    await pressControl('Save');

    expect(await screen.findByText('Every school day · 9:00 – 9:45 AM')).toBeOnTheScreen();
  });
});

describe('deleting from Class Detail', () => {
  it('returns to the screen before Class Detail', async () => {
    const phone = await launchAppAs((await createSchool()).student);
    await pressControl(/^Studio Art/);
    await pressControl(/^Edit/);

    await pressControl('Delete from my schedule');
    await answerConfirmation(phone, 'Delete');

    expect(await screen.findByText('Up next')).toBeOnTheScreen();
  });
});
