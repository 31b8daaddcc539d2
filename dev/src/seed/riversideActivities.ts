import type { ClubDefinition, EventDefinition, SchoolDefinition } from './schoolDefinition';

export const riversideClubs: ClubDefinition[] = [
  {
    name: 'Robotics Club',
    category: 'STEM',
    description:
      'Design, build and program a robot for the spring regional. No experience needed: we teach wiring, CAD and code.',
    meetings: [{ weekday: 2, start: '15:40', end: '17:00', location: 'Lab 3' }],
    isJoinedByStudent: true,
  },
  {
    name: 'Jazz Band',
    category: 'Arts',
    contactName: 'Mr. Delacroix',
    description:
      'Big band standards and improvisation before first bell. Bring your instrument; drums and piano are provided.',
    meetings: [{ weekday: 4, start: '07:30', end: '08:15', location: 'Band room' }],
    isJoinedByStudent: true,
  },
  {
    name: 'Ceramics',
    category: 'Arts',
    contactName: 'Mr. Abara',
    description: 'Open studio on the wheel and by hand. Clay, glazes and firing are free.',
    meetings: [{ weekday: 3, start: '15:40', end: '17:00', location: '12' }],
  },
  {
    name: 'Chess Club',
    category: 'Games',
    contactName: 'Mr. Patel',
    description: 'Casual games over lunch, with a ladder for those who want one.',
    meetings: [{ weekday: 1, start: '11:40', end: '12:10', location: 'Library' }],
  },
  {
    name: 'Club de Español',
    category: 'Culture',
    contactName: 'Sra. Núñez',
    description:
      'Conversation, films and cooking from across the Spanish-speaking world. All levels are welcome.',
    meetings: [{ weekday: 2, start: '15:40', end: '16:30', location: '115' }],
  },
  {
    name: 'Drama Society',
    category: 'Arts',
    contactName: 'Mrs. Harmon',
    description: 'Two productions a year. We need actors, set builders and a lighting crew.',
    meetings: [
      { weekday: 2, start: '15:45', end: '17:30', location: 'Auditorium' },
      { weekday: 4, start: '15:45', end: '17:30', location: 'Auditorium' },
    ],
  },
  {
    name: 'Green Team',
    category: 'Service',
    contactName: 'Dr. Lindqvist',
    description: 'We run the school garden and the monthly river clean-up. Counts toward service hours.',
    meetings: [{ weekday: 5, start: '11:40', end: '12:10', location: 'Courtyard' }],
  },
  {
    name: 'Math League',
    category: 'STEM',
    contactName: 'Mr. Patel',
    description: 'Team problem solving, with five meets against nearby schools.',
    meetings: [{ weekday: 3, start: '15:40', end: '16:40', location: '108' }],
  },
];

export const riversideEvents: EventDefinition[] = [
  {
    title: 'Band concert',
    description: 'The concert band, jazz band and choir perform. Doors open at 6:30, and admission is free.',
    location: 'Auditorium',
    dayOffset: 0,
    duration: { start: '19:00', end: '20:30' },
  },
  {
    title: 'Staff meeting',
    description: 'Exam proctoring and the new visitor sign-in.',
    location: 'Library',
    dayOffset: 1,
    duration: { start: '15:45', end: '16:45' },
    audienceRoles: ['teacher', 'admin'],
  },
  {
    title: 'Basketball vs. Northgate',
    description: 'Students get in free with their ID card.',
    location: 'Main gym',
    dayOffset: 3,
    duration: { start: '18:30', end: '20:30' },
  },
  {
    title: 'Book fair',
    description: 'Open before school and at both lunches.',
    location: 'Library',
    dayOffset: 7,
    duration: 3,
  },
  {
    title: 'College aid night',
    description:
      'Our counselors walk families through financial aid forms. Spanish interpretation is available.',
    location: 'Cafeteria',
    dayOffset: 9,
    duration: { start: '18:00', end: '19:30' },
    audienceRoles: ['parent', 'admin'],
  },
  {
    title: 'Picture retakes',
    description: 'Bring your first order if you want it replaced.',
    location: 'Small gym',
    dayOffset: 15,
    duration: 1,
  },
];

export const riversideAnnouncements: SchoolDefinition['announcements'] = [
  {
    title: 'North lot closed this week',
    body: 'The north lot is being repaved. Please use the Alder Street entrance for drop-off and pick-up.',
    hoursAgo: 3,
  },
  {
    title: 'Course requests are open',
    body: 'Choose next year’s courses with your counselor by the end of the month.',
    hoursAgo: 50,
  },
  {
    title: 'Conference sign-up',
    body: 'Family conference times are now available. Call the front office to book one.',
    hoursAgo: 120,
    audienceRoles: ['parent', 'admin'],
  },
];
