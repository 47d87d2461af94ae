<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Amrai dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Amrai dev console</h1>
        <p>
          Mail, payments and the clock are stand-ins here. No money moves and no message leaves.
        </p>
      </div>
      <a href="/app" target="_blank">Open the app</a>
    </header>
    <p id="problem" role="alert" hidden></p>
    <main>
      <div>
        <section>
          <h2>Clock</h2>
          <output id="now"></output>
          <p>India time. Moving it ends holds, settles refunds and completes stays.</p>
          <fieldset id="moves" aria-label="Move the clock">
            <button value="2">+2 min</button>
            <button value="15">+15 min</button>
            <button value="60">+1 hour</button>
            <button value="1440">+1 day</button>
            <button value="10080">+1 week</button>
          </fieldset>
        </section>
        <section>
          <h2>Razorpay</h2>
          <form id="gateway">
            <label>Gateway is on <input type="checkbox" role="switch" name="up" /></label>
            <label>
              Our set-up
              <select name="setup">
                <option value="right">Is right</option>
                <option value="wrong_key">Has a wrong key</option>
                <option value="wrong_address">Has an unlisted IP</option>
              </select>
            </label>
            <label>
              Refunds
              <select name="refunds">
                <option value="process">Arrive in 2 minutes</option>
                <option value="process_at_once">Arrive at once</option>
                <option value="fail">Fail after 2 minutes</option>
                <option value="refuse">Are refused</option>
              </select>
            </label>
            <label>
              Payouts
              <select name="payouts">
                <option value="process">Arrive in 2 minutes</option>
                <option value="fail">Fail after 2 minutes</option>
                <option value="refuse">Are refused</option>
                <option value="refuse_imps">Fail by IMPS</option>
                <option value="queue">Wait for money</option>
                <option value="await_approval">Wait for approval</option>
              </select>
            </label>
          </form>
        </section>
        <section>
          <h2>After a payment</h2>
          <form id="claim">
            <label
              >Payment
              <select name="payment" required></select
            ></label>
            <label
              >Rupees
              <input name="rupees" type="number" min="1" step="0.01" placeholder="All of it"
            /></label>
            <label
              >Send its webhook <input type="checkbox" role="switch" name="webhook" checked
            /></label>
            <fieldset aria-label="What happens to it">
              <button value="disputes">Open a dispute</button>
              <button value="refunds">Refund in the dashboard</button>
            </fieldset>
          </form>
          <form id="verdict" hidden>
            <label
              >Dispute
              <select name="dispute" required></select
            ></label>
            <fieldset aria-label="The bank's decision">
              <button value="won">We win</button>
              <button value="lost">We lose</button>
            </fieldset>
          </form>
          <p id="result" role="status"></p>
        </section>
        <section>
          <h2>Demo accounts</h2>
          <ul>
            <li>guest@example.com</li>
            <li>owner@example.com</li>
            <li>reviewer@example.com</li>
            <li>cohost@example.com</li>
            <li>98765 00000, a caretaker</li>
          </ul>
          <p>Any other address makes a new account.</p>
        </section>
      </div>
      <section>
        <h2>Sent messages</h2>
        <form id="channel">
          <fieldset aria-label="Kind of message">
            <label><input type="radio" name="kind" value="mail" checked /> Mail</label>
            <label><input type="radio" name="kind" value="pushes" /> Pushes</label>
            <label><input type="radio" name="kind" value="sms" /> SMS</label>
          </fieldset>
        </form>
        <ol id="messages"></ol>
        <p id="no-messages">
          Nothing yet. Sign-in codes and booking updates appear here as they are sent.
        </p>
      </section>
    </main>
  </body>
</html>
