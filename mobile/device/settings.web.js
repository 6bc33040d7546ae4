// A page cannot open the browser's site settings, so screens say where they are instead.
export const openDeviceSettings = null;
