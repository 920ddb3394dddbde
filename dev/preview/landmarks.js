export const LANDMARKS = [
  { name: 'City Hall', position: { lat: 1.2931, lng: 103.852 } },
  { name: 'Jurong East', position: { lat: 1.3331, lng: 103.7422 } },
  { name: 'Punggol', position: { lat: 1.4052, lng: 103.9023 } },
  { name: 'Tampines', position: { lat: 1.3533, lng: 103.9452 } },
  { name: 'Woodlands', position: { lat: 1.437, lng: 103.7865 } },
  { name: 'Kuala Lumpur', position: { lat: 3.139, lng: 101.6869 } },
];
