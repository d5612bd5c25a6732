.date-time-picker {
  width: min(342px, 100vw - 48px);
  padding: 0;
  border: 1px solid light-dark(#e2e8f0, #334155);
  border-radius: 24px;
  background: light-dark(#ffffff, #1e293b);
  color: light-dark(#0f172a, #f1f5f9);
  box-shadow: 0 24px 48px rgb(2 6 23 / 35%);
  pointer-events: auto;
}

.date-time-picker::backdrop {
  background: rgb(2 6 23 / 60%);
}

.date-time-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px 12px;
  padding: 24px;
}

.date-time-picker :is(h2, input, button) {
  color: inherit;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.date-time-picker h2 {
  grid-column: 1 / -1;
  margin: 0;
  font-size: 18px;
}

.date-time-picker input {
  grid-column: 1 / -1;
  padding: 16px;
  border: 1.5px solid light-dark(#c2410c, #f97316);
  border-radius: 14px;
  background: light-dark(#f8fafc, #0f172a);
  font-size: 24px;
}

.date-time-picker button {
  height: 48px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f1f5f9, #334155);
  font-size: 15px;
  cursor: pointer;
}

.date-time-picker button[type='submit'] {
  background: light-dark(#c2410c, #f97316);
  color: light-dark(#ffffff, #0f172a);
}

.date-time-picker button:active {
  opacity: 0.8;
}
