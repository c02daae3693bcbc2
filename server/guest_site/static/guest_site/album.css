/* The three album styles and the list of albums. */

.photo-frame {
  position: relative;
  display: block;
  overflow: hidden;
  background: var(--color-tint);
}

.photo-placeholder,
.photo-image {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  /* Faces are usually above the middle. */
  object-position: 50% 35%;
}

.photo-image {
  transition: scale 400ms;
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  a:hover .photo-image {
    scale: 1.03;
  }
}

.photos {
  display: grid;
  margin-inline: auto;
}

.photos-grid {
  grid-template-columns: repeat(3, 1fr);
  gap: 3px;
}

.photos-grid .photo-frame {
  aspect-ratio: 1;
}

/* The mosaic repeats every 9 photos: large and two small, two tall, two small and large, one wide. */
.photos-mosaic {
  --gap: clamp(0.375rem, 1.5vw, 0.75rem);
  --row-height: calc((min(90vw, 48rem) - 5 * var(--gap)) / 6);

  grid-template-columns: repeat(6, 1fr);
  grid-auto-rows: var(--row-height);
  grid-auto-flow: dense;
  gap: var(--gap);
  max-width: 56rem;
}

.photos-mosaic > li {
  grid-area: span 2 / span 2;
}

.photos-mosaic > :is(:nth-child(9n + 1), :nth-child(9n + 7)) {
  grid-area: span 4 / span 4;
}

.photos-mosaic > :is(:nth-child(9n + 4), :nth-child(9n + 5)),
.photos-mosaic > :is(:nth-child(9n + 1), :nth-child(9n + 6)):nth-last-child(2),
.photos-mosaic > :is(:nth-child(9n + 2), :nth-child(9n + 7)):last-child {
  grid-area: span 4 / span 3;
}

.photos-mosaic > :nth-child(9n),
.photos-mosaic > :is(:nth-child(9n + 1), :nth-child(9n + 4), :nth-child(9n + 6)):last-child {
  grid-area: span 4 / span 6;
}

.photos-mosaic .photo-frame {
  height: 100%;
  border-radius: min(var(--card-radius), 0.875rem);
}

.photos-story {
  grid-template-columns: minmax(0, 1fr);
  gap: clamp(2rem, 7vw, 4rem);
  max-width: 38rem;
}

.photos-story > li {
  padding: clamp(0.625rem, 2.5vw, 1rem);
  border: 1px solid var(--color-border);
  background: var(--color-surface);
  box-shadow: 0 0.75rem 2rem -1rem rgb(0 0 0 / 30%);
  rotate: -1deg;
}

.photos-story > :nth-child(even) {
  rotate: 1deg;
}

.photos-story .photo-image {
  position: relative;
  display: block;
  height: auto;
}

.photo-caption {
  padding: 1rem 0.5rem 0.5rem;
  font-style: italic;
  text-align: center;
  text-wrap: pretty;
  white-space: pre-line;
}

.album-name {
  margin-bottom: 1.25rem;
}

.more-albums {
  margin-top: clamp(2.5rem, 8vw, 4rem);
}

.album-actions {
  margin-top: 2rem;
}

.album-actions > .button {
  flex: 1 1 12rem;
  max-width: 20rem;
}

.album-page-number {
  margin-top: 1rem;
}

.album-list {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 1.5rem 1rem;
}

.album-list > li {
  width: clamp(min(8rem, 100%), 50% - 0.5rem, 18rem);
}

.album-link {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  font-size: 1rem;
  line-height: 1.35;
  text-align: center;
  text-decoration: none;
}

.album-link .photo-frame {
  aspect-ratio: 4 / 5;
  margin-bottom: 0.625rem;
  border-radius: min(var(--card-radius), 0.875rem);
}

.album-link-title {
  font-size: 1.125rem;
  font-weight: 600;
}

@media (scripting: none) {
  .slideshow-start {
    display: none;
  }
}

@media (min-width: 48rem) {
  .photos-grid {
    grid-template-columns: repeat(4, 1fr);
    gap: 6px;
  }
}
