.message-wall {
  columns: 18rem;
  gap: 1rem;
  margin-bottom: 0.5rem;
}
.message-wall > li {
  padding-bottom: 1rem;
  break-inside: avoid;
}
.message-wall > li:only-child {
  column-span: all;
  max-width: 38rem;
  margin-inline: auto;
}
.message {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem;
  padding: 1.25rem 24px 1.5rem;
  text-align: center;
}
.message figcaption {
  font-size: min(0.875rem, 7vw);
}
.message::before {
  content: '“' / '';
  height: 1.5rem;
  color: var(--color-accent);
  font:
    3.5rem/1 Georgia,
    serif;
}
