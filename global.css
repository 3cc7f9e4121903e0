@tailwind base;
@tailwind components;
@tailwind utilities;

/* For the browser's own parts: scroll bars and the date picker. */
html {
  color-scheme: light dark;
}

/* The CSS minifier turns Tailwind's placeholder reset into this selector, with a low-contrast grey. */
input:placeholder-shown,
textarea:placeholder-shown {
  color: rgb(var(--subtle));
}
