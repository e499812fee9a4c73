body {
  font-family: Roboto, sans-serif;
}

.initial-content {
  display: grid;
  min-height: 100dvh;
  padding: 24px;
  place-content: center;
  gap: 8px;
  text-align: center;
  overflow-wrap: anywhere;
}

.initial-content h1 {
  font-size: 1.75rem;
  font-weight: 900;
}
