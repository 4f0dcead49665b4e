.filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr));
  gap: 12px;
  margin-bottom: 16px;
}

select {
  width: 100%;
  min-height: 44px;
  margin-top: 4px;
  padding: 8px 30px 8px 12px;
  appearance: none;
  border: 1px solid var(--field-line);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font-size: max(1rem, 16px);
  text-overflow: ellipsis;
}

.filters > div {
  position: relative;
}

.filters > div::after {
  content: '';
  position: absolute;
  right: 14px;
  bottom: max(20px, 0.9rem);
  width: 9px;
  height: 9px;
  border: solid var(--field-line);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
  pointer-events: none;
}
