body {
  background: var(--surface);
}
form {
  display: grid;
  gap: 12px;
  padding: 8px 16px 16px;
}
small {
  display: block;
  font-size: 13px;
}
b {
  font-weight: 600;
}
button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  font-size: 17px;
}
button svg {
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
.centered {
  text-align: center;
}
.row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 12px;
}
.field {
  display: grid;
  gap: 6px;
  font-size: 13px;
  color: var(--neutral);
}
.field input {
  grid-area: 2 / 1;
  width: 100%;
  height: 52px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  outline: none;
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 17px;
}
.field input:focus {
  border-color: var(--primary);
}
.field input:disabled {
  background: var(--background);
}
.field input[aria-invalid='true'] {
  border-color: var(--error);
}
.field input::placeholder {
  color: var(--secondary-text);
}
.error {
  color: var(--error);
}
#brand:not(:empty) {
  margin-right: 12px;
  padding: 4px 10px;
}
#brand {
  grid-area: 2 / 1;
  place-self: center end;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
}
.switch-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
}
.switch-row input {
  flex: none;
  width: 50px;
  height: 30px;
  border-radius: 999px;
  appearance: none;
  background: #8795a9 radial-gradient(circle, #fff 11.5px, transparent 12px) 0 0 / 30px no-repeat;
  transition: background 200ms;
}
.switch-row input:checked {
  background-color: var(--primary-fill);
  background-position: 20px 0;
}
