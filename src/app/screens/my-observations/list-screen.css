.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}

select {
  flex: 1 1 8.5rem;
  width: 8.5rem;
  height: max(44px, 2.4em);
  /* A clear border, since padding does not move the browser's arrow. */
  border: 6px solid transparent;
  box-shadow: 0 0 0 1px var(--field-line);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  text-overflow: ellipsis;
}
