export const DATA_SOURCE_LABELS = {
  simulated: 'Simulated data',
  recorded: 'Recorded data',
  live: 'Live LTA data',
  unavailable: 'Server stopped',
};
