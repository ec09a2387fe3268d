// Asking Intl is slow, and a file names the same zone on every row.
const knownZones = new Set();

export function isTimeZone(timeZone) {
  // Intl would take an abbreviation, and read BST as Bangladesh.
  if (!/^([A-Z]\w+\/|UTC$)/.test(timeZone)) return false;
  try {
    if (!knownZones.has(timeZone)) new Intl.DateTimeFormat('en-US', { timeZone });
    knownZones.add(timeZone);
    return true;
  } catch {
    return false;
  }
}
