export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getSwitch = (page, name) => page.getByRole('switch', { name });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
