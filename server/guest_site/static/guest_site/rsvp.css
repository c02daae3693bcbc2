.seat legend {
  margin-bottom: 0.75rem;
  font-size: 1.1875rem;
}

.seat:not(:has([value='yes']:checked, [aria-invalid])) .seat-details {
  display: none;
}
