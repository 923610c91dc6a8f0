.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.page-header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  height: var(--header-height);
  padding: 0 8px 0 4px;
  border-bottom: 1px solid var(--hairline);
}

.brand {
  display: flex;
  align-items: center;
  margin-right: auto;
  white-space: nowrap;
}

.brand img {
  width: 56px;
  height: 56px;
}

.brand h1 {
  font-size: 1.125rem;
}

.sign-in {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 400px;
  margin: 0 auto;
  padding: 14vh 16px 32px;
}

.sign-in .brand {
  display: block;
}

/* The negative margin removes the padding that the mark has for use as an app icon. */
.sign-in .brand img {
  width: 136px;
  height: 136px;
  margin: -30px 0 -14px -30px;
}

.sign-in .brand h1 {
  font-size: 2rem;
}

@media (max-width: 799px) {
  .account-email {
    display: none;
  }
}
