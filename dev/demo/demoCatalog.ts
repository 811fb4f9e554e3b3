export interface DemoProject {
  name: string;
  hourlyRate?: number;
  fixedPrice?: number;
  budgetHours?: number;
  isRetainer?: boolean;
  todos: string[];
  notes: string[];
}

export interface DemoClient {
  name: string;
  hourlyRate: number;
  projects: DemoProject[];
}

export const DEMO_CLIENTS: DemoClient[] = [
  {
    name: 'Northwind',
    hourlyRate: 90,
    projects: [
      {
        name: 'Website',
        budgetHours: 60,
        todos: ['Checkout redesign', 'Product filters', 'Accessibility audit'],
        notes: [
          'Checkout flow wireframes',
          'fix nav bug + call',
          'Product page layout',
          'review PR #482 w/ dev team',
        ],
      },
      {
        name: 'Support retainer',
        hourlyRate: 75,
        budgetHours: 30,
        isRetainer: true,
        todos: ['Upgrade the payment plugin'],
        notes: ['Weekly check-in', 'debug NW-214 cart totals', 'Dependency updates'],
      },
    ],
  },
  {
    name: 'Müller & Söhne',
    hourlyRate: 110,
    projects: [
      {
        name: 'Brand refresh',
        fixedPrice: 6500,
        budgetHours: 70,
        todos: ['Logo variants', 'Type and colour guide', 'Stationery'],
        notes: ['Logo sketches', 'Moodboard review', 'prep slides for mtg', 'Colour guide'],
      },
    ],
  },
  {
    name: 'Harbor Health',
    hourlyRate: 120,
    projects: [
      {
        name: 'Patient app',
        budgetHours: 40,
        todos: ['Booking screens', 'Usability test plan'],
        notes: ['Booking prototype', 'Sprint planning', 'impl reminders api v2', 'User interviews'],
      },
      {
        name: 'Design system',
        todos: [],
        notes: ['Form components', 'Icon set', 'update docs for tokens'],
      },
    ],
  },
];

/** Reaches both limits of the Free plan. */
export const TEN_PROJECT_CLIENT: DemoClient = {
  name: 'Alder Books',
  hourlyRate: 70,
  projects: [
    'Spring catalogue',
    'Autumn catalogue',
    'Online shop',
    'Newsletter',
    'Author portraits',
    'Book fair stand',
    'Cover series',
    'Press kit',
    'Reading app',
    'Shop signs',
  ].map((name) => ({ name, todos: [], notes: ['First draft', 'Review call', 'Corrections'] })),
};
