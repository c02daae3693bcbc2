body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1.5rem 1.125rem 4rem;
  background: #fcfaf6;
  color: #141b2d;
  font:
    1rem/1.6 system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 1rem;
}
.wordmark {
  font:
    1.75rem Georgia,
    serif;
}
nav {
  display: flex;
  gap: 1rem;
}
nav a {
  padding: 0.625rem 0;
  color: #565f70;
}
nav a[aria-current] {
  color: #141b2d;
  font-weight: 700;
  text-decoration: none;
}
h1 {
  margin: 2rem 0 0;
  font-size: 2rem;
  line-height: 1.2;
}
h2 {
  margin: 2rem 0 0;
  font-size: 1.25rem;
}
p {
  margin: 0.625rem 0 0;
  color: #565f70;
}
.summary {
  margin-top: 1.5rem;
  padding: 1.125rem;
  border-radius: 1.375rem;
  background: #f5efe4;
  color: #141b2d;
}
