const IN_DIGITS = { year: 'numeric', month: '2-digit', day: '2-digit' };

/** Today's date. Hermes's `getDate` keeps the zone that the app started in, and Intl follows a traveller. */
export function deviceDate() {
  const [month, day, year] = new Date().toLocaleDateString('en-US', IN_DIGITS).split('/');
  return `${year}-${month}-${day}`;
}
