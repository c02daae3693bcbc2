.seat legend {
  margin-bottom: 0.75rem;
  font-size: min(1.1875rem, 9.5vw);
}

.seat:not(:has([value='yes']:checked, [aria-invalid])) .seat-details {
  display: none;
}
