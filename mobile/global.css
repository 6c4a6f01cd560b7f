@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset would paint placeholders a grey that is too pale to read. */
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}

.masked {
  -webkit-text-security: disc;
}

/* A field of several lines grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
