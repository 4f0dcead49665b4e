/* One under the other, since a block's name and dates need the whole width. */
.filters {
  display: grid;
  gap: 4px;
  margin-bottom: 16px;
}

select {
  width: 100%;
  min-width: 0;
  height: max(44px, 2.4em);
  margin-bottom: 4px;
  /* A clear border, since padding does not move the browser's arrow. */
  border: 6px solid transparent;
  box-shadow: 0 0 0 1px var(--field-line);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  text-overflow: ellipsis;
}
