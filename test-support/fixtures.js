export const PRIYA = {
  id: '3f0c1b52-7a4e-4d1b-9c55-0a1d2e3f4a01',
  name: 'Priya Shah',
  email: 'priya@example.com',
  phone: null,
  isDefault: true
}

export const TOM = {
  id: '3f0c1b52-7a4e-4d1b-9c55-0a1d2e3f4a02',
  name: 'Tom Reeve',
  email: 'tom@example.com',
  phone: '+447700900318',
  isDefault: true
}
