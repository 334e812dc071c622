export const servingOrigin = window.location.origin;
