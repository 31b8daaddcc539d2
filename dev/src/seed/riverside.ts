import { riversideAnnouncements, riversideClubs, riversideEvents } from './riversideActivities';
import { buildPeriod, type SchoolDefinition } from './schoolDefinition';

const MAYA = 'Maya Torres';
const JORDAN = 'Jordan Lee';
const DIEGO = 'Diego Torres';
const AVA = 'Ava Nguyen';

/** An A/B block school with a Wednesday late start and two lunch waves. */
export const riverside: SchoolDefinition = {
  name: 'Riverside High',
  timezone: 'America/Los_Angeles',
  regionCode: 'OR',
  emailDomain: 'riverside.example',
  dayTypes: ['A day', 'B day'],
  bellSchedules: {
    Regular: [
      buildPeriod('Period 1', '08:25', '09:55'),
      buildPeriod('Period 2', '10:05', '11:35'),
      buildPeriod('Lunch', '11:35', '12:10', 'Lunch A'),
      buildPeriod('Period 3', '11:40', '12:25', 'Lunch B'),
      buildPeriod('Period 3', '12:15', '13:45', 'Lunch A'),
      buildPeriod('Lunch', '12:25', '13:00', 'Lunch B'),
      buildPeriod('Period 3', '13:00', '13:45', 'Lunch B'),
      buildPeriod('Period 4', '13:55', '15:25'),
    ],
    'Late start': [
      buildPeriod('Period 1', '09:45', '10:55'),
      buildPeriod('Period 2', '11:05', '12:15'),
      buildPeriod('Lunch', '12:15', '12:50', 'Lunch A'),
      buildPeriod('Period 3', '12:20', '13:30', 'Lunch B'),
      buildPeriod('Period 3', '12:55', '14:05', 'Lunch A'),
      buildPeriod('Lunch', '13:30', '14:05', 'Lunch B'),
      buildPeriod('Period 4', '14:15', '15:25'),
    ],
    'Half day': [buildPeriod('Period 1', '08:25', '09:55'), buildPeriod('Period 2', '10:05', '11:35')],
  },
  bellScheduleNamesByWeekday: { 3: 'Late start' },
  students: [
    { name: MAYA, studentNumber: '0048213', grade: 10 },
    { name: JORDAN, studentNumber: '0048377', grade: 10 },
    { name: DIEGO, studentNumber: '0051906', grade: 9 },
    { name: AVA, studentNumber: '0048590', grade: 10 },
  ],
  loginDisplayNames: {
    student: MAYA,
    classmate: JORDAN,
    parent: 'Elena Torres',
    teacher: 'Ms. Okafor',
    admin: 'Dana Whitfield',
  },
  linkedStudents: [MAYA, DIEGO],
  unclaimedStudent: AVA,
  unclaimedTeacher: 'Mr. Patel',
  // prettier-ignore
  courses: [
    { title: 'Algebra II', room: '108', teacher: 'Mr. Patel', dayType: 'A day', periodLabel: 'Period 1', students: [MAYA, JORDAN, AVA] },
    { title: 'Biology', room: 'Lab 2', teacher: 'Dr. Lindqvist', dayType: 'A day', periodLabel: 'Period 2', students: [MAYA, AVA] },
    { title: 'English', room: '201', teacher: 'Mrs. Harmon', dayType: 'A day', periodLabel: 'Period 3', periodGroup: 'Lunch A', students: [MAYA, AVA] },
    { title: 'Spanish', room: '115', teacher: 'Sra. Núñez', dayType: 'A day', periodLabel: 'Period 4', students: [MAYA, JORDAN, AVA] },
    { title: 'Health', room: '130', teacher: 'Coach Rivera', dayType: 'B day', periodLabel: 'Period 1', term: 'Semester 1', students: [MAYA, AVA] },
    { title: 'Economics', room: '214', teacher: 'Ms. Okafor', dayType: 'B day', periodLabel: 'Period 1', term: 'Semester 2', students: [MAYA, AVA] },
    { title: 'World History', room: '214', teacher: 'Ms. Okafor', dayType: 'B day', periodLabel: 'Period 2', students: [MAYA, JORDAN, AVA] },
    { title: 'Studio Art', room: '12', teacher: 'Mr. Abara', dayType: 'B day', periodLabel: 'Period 3', periodGroup: 'Lunch A', students: [MAYA, AVA] },
    { title: 'PE', room: 'Gym', teacher: 'Coach Rivera', dayType: 'B day', periodLabel: 'Period 4', students: [MAYA, JORDAN, AVA] },
    { title: 'French', room: '117', teacher: 'Mme. Roche', dayType: 'A day', periodLabel: 'Period 1', students: [DIEGO] },
    { title: 'Civics', room: '214', teacher: 'Ms. Okafor', dayType: 'A day', periodLabel: 'Period 2', students: [JORDAN, DIEGO] },
    { title: 'Chemistry', room: 'Lab 1', teacher: 'Dr. Lindqvist', dayType: 'A day', periodLabel: 'Period 3', periodGroup: 'Lunch B', students: [JORDAN, DIEGO] },
    { title: 'Computer Science', room: 'Lab 3', teacher: 'Mr. Patel', dayType: 'B day', periodLabel: 'Period 1', students: [JORDAN, DIEGO] },
    { title: 'Geometry', room: '108', teacher: 'Mr. Patel', dayType: 'B day', periodLabel: 'Period 2', students: [DIEGO] },
    { title: 'Geography', room: '214', teacher: 'Ms. Okafor', dayType: 'B day', periodLabel: 'Period 3', periodGroup: 'Lunch B', students: [JORDAN, DIEGO] },
  ],
  clubs: riversideClubs,
  events: riversideEvents,
  announcements: riversideAnnouncements,
};
