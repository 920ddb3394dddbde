/** Returns `values` without `value` if it is present, and with it otherwise. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter(other => other !== value) : [...values, value];
