/** Sample people. The phone numbers are from a range that Germany reserves for fiction. */
export const PROFILES = {
  maya: {
    name: 'Maya Okafor',
    unit: '14B',
    phone: '+49 171 3920045',
    vehicle: { make: 'Toyota', model: 'Yaris', colour: 'Grey', plate: 'NB MO 114', seats: 5 },
  },
  jonas: {
    name: 'Jonas Keller',
    unit: '3',
    phone: '+49 171 3920046',
    vehicle: { make: 'Škoda', model: 'Octavia', colour: 'Blue', plate: 'NB JK 482', seats: 5 },
  },
  priya: {
    name: 'Priya Nair',
    unit: '9A',
    phone: '+49 171 3920047',
    vehicle: { make: 'VW', model: 'ID.3', colour: 'White', plate: 'NB PN 27E', seats: 5 },
  },
  lena: { name: 'Lena Brandt', unit: '18', phone: '+49 171 3920048' },
  helga: { name: 'Helga Winter', unit: '1', phone: '+49 171 3920049' },
  samir: { name: 'Samir Aziz', unit: '22', phone: '+49 171 3920050' },
  eva: { name: 'Eva Hoffmann', unit: '7A', phone: '+49 171 3920051' },
  daniel: { name: 'Daniel Lind', unit: '31', phone: '+49 171 3920052' },
  tom: { name: 'Tom Brandt', unit: '18', phone: '+49 171 3920054' },
  ralf: { name: 'Ralf Neumann', unit: '26', phone: '+49 171 3920055' },
  /** A 40-character name, for checking layouts. */
  longName: {
    name: 'Maximiliane Wolkenstein-Oyelaran Barbosa',
    unit: 'Gatehouse Lodge 12B',
    phone: '+49 171 3920053',
    vehicle: {
      make: 'Mercedes-Benz',
      model: 'E-Class All-Terrain Estate',
      colour: 'Metallic silver',
      plate: 'NB MW 1234E',
      seats: 7,
    },
  },
};
