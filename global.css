@tailwind base;
@tailwind components;
@tailwind utilities;

/* For the browser's own parts: scroll bars and the date picker. */
html {
  color-scheme: light dark;
}
