// Sample data for the demo, tests and benchmarks. `newId` makes a UUID.

/** A meal from rows of options: [['Rice', '90 g'], ['Potato', '300 g']]. A row's first is its default. */
export function sampleMeal(newId, name, time, rows, note = '') {
  const items = rows.flatMap((options, row) =>
    options.map(([food, portion], at) => ({
      id: newId(),
      food,
      portion,
      isDefault: at === 0,
      optionGroup: `g${row}`,
    })),
  );
  return { id: newId(), name, time, note, items };
}

/** "Training midday" on Monday, Wednesday and Friday, with a workout, and "Rest" on the other days. */
export function samplePlan(newId) {
  const meal = (...parts) => sampleMeal(newId, ...parts);
  const exercise = (name, sets, reps, restSec, howTo) => ({ id: newId(), name, sets, reps, restSec, howTo });
  const product = (store, name, brand, quantity, priceCents) => ({
    id: newId(),
    store,
    product: name,
    brand,
    quantity,
    priceCents,
    barcode: null,
  });
  const training = {
    id: newId(),
    label: 'Training midday',
    weekdays: [1, 3, 5],
    note: '',
    meals: [
      meal('Breakfast', '07:30', [
        [
          ['Oats', '60 g'],
          ['Rye bread', '80 g'],
        ],
        [['Milk', '250 ml']],
      ]),
      meal(
        'Lunch',
        '13:30',
        [
          [
            ['Rice', '90 g'],
            ['Potato', '300 g'],
            ['Wholemeal pasta', '85 g'],
          ],
          [
            ['Hake', '180 g'],
            ['Turkey breast', '150 g'],
          ],
        ],
        'Weigh everything raw',
      ),
      meal('Snack', '17:00', [
        [
          ['Apple', '1 piece'],
          ['Pear', '1 piece'],
        ],
        [['Yoghurt', '125 g']],
      ]),
      meal('Dinner', '20:30', [
        [
          ['Eggs', '3'],
          ['Tofu', '200 g'],
        ],
        [['Green salad', '1 bowl']],
      ]),
    ],
    session: {
      id: newId(),
      name: 'Legs',
      exercises: [
        exercise('Squat', 4, '6-8', 120, 'Brace, sit between your heels, and stand up through mid-foot.'),
        exercise('Romanian deadlift', 3, '10', 90, 'Push your hips back, with the bar close to your legs.'),
        exercise('Calf raise', 2, '15', 60, 'Pause at the top, and lower slowly.'),
      ],
    },
  };
  const rest = {
    id: newId(),
    label: 'Rest',
    weekdays: [2, 4, 6, 7],
    note: '',
    meals: [
      meal('Breakfast', '08:30', [
        [
          ['Toast', '2 slices'],
          ['Muesli', '50 g'],
        ],
      ]),
      meal('Lunch', '14:00', [
        [
          ['Lentils', '80 g'],
          ['Chickpeas', '80 g'],
        ],
      ]),
      meal('Dinner', '20:00', [[['Salmon', '150 g']], [['Broccoli', '200 g']]]),
    ],
    session: null,
  };
  const shopItems = [
    product('Market', 'Oats', 'Own brand', '500 g', 120),
    product('Market', 'Eggs', 'Free range', '12', 350),
    product('Fishmonger', 'Hake', '', '600 g', 890),
  ];
  return { currency: 'EUR', note: '', dayTypes: [training, rest], shopItems };
}

/** A plan of any size. The defaults are a usual one: about 15 kB. */
export function sizedPlan(
  newId,
  { dayTypes = 4, meals = 5, rows = 3, options = 2, exercises = 0, products = 0 } = {},
) {
  const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
  const meal = (at) =>
    sampleMeal(
      newId,
      `Meal ${at + 1}`,
      `${String(7 + at).padStart(2, '0')}:30`,
      times(rows, (row) => times(options, (option) => [`Food ${row + 1}.${option + 1}`, `${50 + row} g`])),
    );
  const exercise = (at) => ({
    id: newId(),
    name: `Exercise ${at + 1}`,
    sets: 3,
    reps: '10',
    restSec: 90,
    howTo: 'Lower slowly.',
  });
  const product = (at) => ({
    id: newId(),
    store: `Store ${(at % 3) + 1}`,
    product: `Product ${at + 1}`,
    brand: 'Own brand',
    quantity: '500 g',
    priceCents: 120 + at,
    barcode: null,
  });
  return {
    currency: 'EUR',
    note: '',
    dayTypes: times(dayTypes, (at) => ({
      id: newId(),
      label: `Day type ${at + 1}`,
      weekdays: [1, 2, 3, 4, 5, 6, 7].filter((weekday) => (weekday - 1) % dayTypes === at),
      note: '',
      meals: times(meals, meal),
      session:
        exercises > 0 ? { id: newId(), name: 'Strength', exercises: times(exercises, exercise) } : null,
    })),
    shopItems: times(products, product),
  };
}
