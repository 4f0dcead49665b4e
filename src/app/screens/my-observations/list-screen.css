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
  padding: 0 8px;
  border: 1px solid var(--field-line);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  text-overflow: ellipsis;
}
