import { buildPeriod, type SchoolDefinition } from './schoolDefinition';

const NOAH = 'Noah Brooks';
const PRIYA = 'Priya Raman';
const ZOE = 'Zoë Castillo';
const students = [NOAH, PRIYA, ZOE];

/** A school with the same seven periods each day and an early release on Fridays. */
export const lakeview: SchoolDefinition = {
  name: 'Lakeview Middle',
  timezone: 'America/New_York',
  regionCode: 'OH',
  emailDomain: 'lakeview.example',
  dayTypes: ['Regular day'],
  bellSchedules: {
    Regular: [
      buildPeriod('Period 1', '08:10', '08:55'),
      buildPeriod('Period 2', '09:05', '09:50'),
      buildPeriod('Period 3', '10:00', '10:45'),
      buildPeriod('Period 4', '10:55', '11:40'),
      buildPeriod('Lunch', '11:40', '12:15'),
      buildPeriod('Period 5', '12:20', '13:05'),
      buildPeriod('Period 6', '13:15', '14:00'),
      buildPeriod('Period 7', '14:10', '14:55'),
    ],
    'Early release': [
      buildPeriod('Period 1', '08:10', '08:45'),
      buildPeriod('Period 2', '08:50', '09:25'),
      buildPeriod('Period 3', '09:30', '10:05'),
      buildPeriod('Period 4', '10:10', '10:45'),
      buildPeriod('Period 5', '10:50', '11:25'),
      buildPeriod('Lunch', '11:25', '11:55'),
      buildPeriod('Period 6', '12:00', '12:35'),
      buildPeriod('Period 7', '12:40', '13:15'),
    ],
  },
  bellScheduleNamesByWeekday: { 5: 'Early release' },
  students: [
    { name: NOAH, studentNumber: '710244', grade: 7 },
    { name: PRIYA, studentNumber: '710318', grade: 7 },
    { name: ZOE, studentNumber: '710402', grade: 7 },
  ],
  loginDisplayNames: {
    student: NOAH,
    classmate: PRIYA,
    parent: 'Marcus Brooks',
    teacher: 'Mr. Kowalski',
    admin: 'Ruth Adeyemi',
  },
  linkedStudents: [NOAH],
  unclaimedStudent: ZOE,
  unclaimedTeacher: 'Ms. Feld',
  courses: [
    { title: 'Language Arts', room: '21', teacher: 'Ms. Feld', periodLabel: 'Period 1', students },
    { title: 'Life Science', room: '34', teacher: 'Mr. Kowalski', periodLabel: 'Period 2', students },
    { title: 'Math 7', room: '18', teacher: 'Mrs. Chen', periodLabel: 'Period 3', students },
    { title: 'Social Studies', room: '25', teacher: 'Mr. Ibarra', periodLabel: 'Period 4', students },
    { title: 'Choir', room: 'Music', teacher: 'Ms. Odom', periodLabel: 'Period 5', students },
    { title: 'Fitness', room: 'Gym', teacher: 'Coach Baird', periodLabel: 'Period 6', students },
    { title: 'Design Lab', room: '34', teacher: 'Mr. Kowalski', periodLabel: 'Period 7', students },
  ],
  clubs: [
    {
      name: 'Science Olympiad',
      category: 'STEM',
      description: 'Build bridges, launch gliders and compete as a team.',
      meetings: [{ weekday: 1, start: '15:05', end: '16:15', location: '34' }],
      isJoinedByStudent: true,
    },
    {
      name: 'Comics Workshop',
      category: 'Arts',
      contactName: 'Ms. Feld',
      description: 'Write and draw a page for our yearly anthology.',
      meetings: [{ weekday: 3, start: '15:05', end: '16:00', location: '21' }],
    },
  ],
  events: [
    {
      title: 'Family science night',
      description: 'Hands-on stations run by the seventh grade.',
      location: 'Cafeteria',
      dayOffset: 2,
      duration: { start: '18:00', end: '19:30' },
    },
    {
      title: 'Museum field trip',
      description: 'Bring a bag lunch and your signed permission slip.',
      location: 'Natural History Museum',
      dayOffset: 14,
      duration: 1,
    },
  ],
  announcements: [
    {
      title: 'Lost and found',
      body: 'Anything unclaimed by the end of the month will be donated.',
      hoursAgo: 26,
    },
  ],
};
