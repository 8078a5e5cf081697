.group {
  display: grid;
  gap: 8px;
  padding: 12px 0;
}

.group + .group {
  border-top: 1px solid var(--divider);
}

.group h2 {
  font-size: 15px;
}

.group p {
  color: var(--text-secondary);
  font-size: 13px;
}

.row,
.outputs,
.choice {
  display: flex;
  gap: 6px;
}

.choice {
  flex-wrap: wrap;
}

.row > *,
.choice label {
  flex: auto;
  position: relative;
  padding: 7px 10px;
  border: 0;
  border-radius: 9px;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  text-align: center;
  cursor: pointer;
}

.row > :hover,
.choice label:hover {
  background: var(--divider);
}

.choice label:has(:checked) {
  background: var(--primary);
  color: var(--on-dark);
}

.choice label:has(:focus-visible) {
  outline: 2px solid var(--text-primary);
  outline-offset: 1px;
}

.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: inherit;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 22px;
}

.field span,
.field b {
  width: 66px;
}

.field b {
  text-align: right;
}

.field [type='range'] {
  flex: 1;
  accent-color: var(--primary);
}

.field [role='switch'] {
  appearance: none;
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, var(--on-dark) 7.5px, transparent 8.5px) left / 22px no-repeat
    var(--outline);
  transition: background 0.15s;
  cursor: pointer;
}

.field [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.outputs {
  margin-top: 12px;
}

.output {
  flex: 1;
  padding: 7px 10px;
  border: 1px solid var(--divider);
  border-radius: 9px;
  font-size: 12px;
}

.output b {
  display: block;
  font-size: 19px;
}

.output.active {
  background: var(--danger);
  color: var(--on-dark);
}

.output.flash {
  animation: flash 3s ease-in;
}

@keyframes flash {
  0%,
  50% {
    background: var(--danger);
    color: var(--on-dark);
  }
}
